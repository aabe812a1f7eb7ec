// Derived from the IANA tz database, release 2025b (public domain): the latitudes in zone.tab, and the links in
// tzdata.zi for the older names that phones report. The links Africa/Timbuktu, America/Coral_Harbour and Iceland are
// omitted, because they lie north of 15° and their targets do not.

function parseNames(names: string): ReadonlySet<string> {
  return new Set(names.trim().split(/\s+/));
}

/** Time zones whose principal location is within 15° of the equator. */
export const EQUATORIAL_TIME_ZONES = parseNames(`
  Africa/Abidjan Africa/Accra Africa/Addis_Ababa Africa/Asmera Africa/Bamako Africa/Bangui Africa/Banjul Africa/Bissau
  Africa/Brazzaville Africa/Bujumbura Africa/Conakry Africa/Dakar Africa/Dar_es_Salaam Africa/Djibouti Africa/Douala
  Africa/Freetown Africa/Juba Africa/Kampala Africa/Kigali Africa/Kinshasa Africa/Lagos Africa/Libreville Africa/Lome
  Africa/Luanda Africa/Lubumbashi Africa/Malabo Africa/Mogadishu Africa/Monrovia Africa/Nairobi Africa/Ndjamena
  Africa/Niamey Africa/Ouagadougou Africa/Porto-Novo Africa/Sao_Tome America/Araguaina America/Aruba America/Bahia
  America/Barbados America/Belem America/Boa_Vista America/Bogota America/Caracas America/Cayenne America/Costa_Rica
  America/Curacao America/Eirunepe America/El_Salvador America/Fortaleza America/Grenada America/Guatemala
  America/Guayaquil America/Guyana America/Kralendijk America/Lima America/Maceio America/Managua America/Manaus
  America/Martinique America/Noronha America/Panama America/Paramaribo America/Port_of_Spain America/Porto_Acre
  America/Porto_Velho America/Recife America/Rio_Branco America/Santarem America/St_Lucia America/St_Vincent
  America/Tegucigalpa Asia/Aden Asia/Bangkok Asia/Brunei Asia/Colombo Asia/Dili Asia/Ho_Chi_Minh Asia/Jakarta
  Asia/Jayapura Asia/Kuala_Lumpur Asia/Kuching Asia/Makassar Asia/Manila Asia/Phnom_Penh Asia/Pontianak Asia/Saigon
  Asia/Singapore Asia/Ujung_Pandang Atlantic/Cape_Verde Australia/Darwin Australia/North Brazil/Acre Brazil/DeNoronha
  Brazil/West Indian/Chagos Indian/Christmas Indian/Cocos Indian/Comoro Indian/Mahe Indian/Maldives Indian/Mayotte
  Kwajalein Pacific/Apia Pacific/Bougainville Pacific/Chuuk Pacific/Enderbury Pacific/Fakaofo Pacific/Funafuti
  Pacific/Galapagos Pacific/Guadalcanal Pacific/Guam Pacific/Kanton Pacific/Kiritimati Pacific/Kosrae
  Pacific/Kwajalein Pacific/Majuro Pacific/Marquesas Pacific/Nauru Pacific/Pago_Pago Pacific/Palau Pacific/Pohnpei
  Pacific/Ponape Pacific/Port_Moresby Pacific/Samoa Pacific/Tarawa Pacific/Truk Pacific/Wallis Pacific/Yap Singapore
  US/Samoa
`);

/** Time zones whose principal location is south of 15° S. */
export const SOUTHERN_TIME_ZONES = parseNames(`
  Africa/Blantyre Africa/Gaborone Africa/Harare Africa/Johannesburg Africa/Lusaka Africa/Maputo Africa/Maseru
  Africa/Mbabane Africa/Windhoek America/Argentina/Buenos_Aires America/Argentina/Catamarca
  America/Argentina/ComodRivadavia America/Argentina/Cordoba America/Argentina/Jujuy America/Argentina/La_Rioja
  America/Argentina/Mendoza America/Argentina/Rio_Gallegos America/Argentina/Salta America/Argentina/San_Juan
  America/Argentina/San_Luis America/Argentina/Tucuman America/Argentina/Ushuaia America/Asuncion America/Buenos_Aires
  America/Campo_Grande America/Catamarca America/Cordoba America/Coyhaique America/Cuiaba America/Jujuy America/La_Paz
  America/Mendoza America/Montevideo America/Punta_Arenas America/Rosario America/Santiago America/Sao_Paulo
  Antarctica/Casey Antarctica/Davis Antarctica/DumontDUrville Antarctica/Macquarie Antarctica/Mawson
  Antarctica/McMurdo Antarctica/Palmer Antarctica/Rothera Antarctica/South_Pole Antarctica/Syowa Antarctica/Troll
  Antarctica/Vostok Atlantic/South_Georgia Atlantic/St_Helena Atlantic/Stanley Australia/ACT Australia/Adelaide
  Australia/Brisbane Australia/Broken_Hill Australia/Canberra Australia/Currie Australia/Eucla Australia/Hobart
  Australia/LHI Australia/Lindeman Australia/Lord_Howe Australia/Melbourne Australia/NSW Australia/Perth
  Australia/Queensland Australia/South Australia/Sydney Australia/Tasmania Australia/Victoria Australia/West
  Australia/Yancowinna Brazil/East Chile/Continental Chile/EasterIsland Indian/Antananarivo Indian/Kerguelen
  Indian/Mauritius Indian/Reunion NZ NZ-CHAT Pacific/Auckland Pacific/Chatham Pacific/Easter Pacific/Efate
  Pacific/Fiji Pacific/Gambier Pacific/Niue Pacific/Norfolk Pacific/Noumea Pacific/Pitcairn Pacific/Rarotonga
  Pacific/Tahiti Pacific/Tongatapu
`);
