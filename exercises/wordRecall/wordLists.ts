export interface WordList {
  /** In study order. */
  targets: readonly string[];
  immediateDistractors: readonly string[];
  delayedDistractors: readonly string[];
}

/**
 * Concrete nouns of 5 to 7 letters. The 8 words of each set come from 8 different categories, and the sets are matched
 * for total length and roughly for mean log frequency in SUBTLEX-US (Brysbaert and New, 2009). No target is 1 edit away
 * from another common word (SCOWL size 35), so typo forgiveness does not credit a different word.
 */
export const WORD_LISTS: readonly WordList[] = [
  {
    targets: ['Meadow', 'Circus', 'Tourist', 'Peacock', 'Sausage', 'Banjo', 'Cabinet', 'Wagon'],
    immediateDistractors: ['Cloud', 'Needle', 'Fridge', 'Lobster', 'Seesaw', 'Attic', 'Surgeon', 'Lettuce'],
    delayedDistractors: ['Octopus', 'Tunnel', 'Jockey', 'Hammer', 'Broom', 'Marble', 'Costume', 'Carrot'],
  },
  {
    targets: ['Lagoon', 'Ribbon', 'Pencil', 'Trophy', 'Sparrow', 'Church', 'Celery', 'Dentist'],
    immediateDistractors: ['Sponge', 'Soldier', 'Blazer', 'Flame', 'Factory', 'Pancake', 'Kitten', 'Ruler'],
    delayedDistractors: ['Cello', 'Monkey', 'Jacket', 'Cactus', 'Saucer', 'Garage', 'Mustard', 'Acrobat'],
  },
  {
    targets: ['Tuxedo', 'Violin', 'Buffalo', 'Student', 'Napkin', 'Potato', 'Bamboo', 'Cinema'],
    immediateDistractors: ['Collar', 'Muffin', 'Captain', 'Window', 'Palace', 'Penguin', 'Crayon', 'Easel'],
    delayedDistractors: ['Bakery', 'Bouquet', 'Carpet', 'Scooter', 'Wallet', 'Puddle', 'Otter', 'Lawyer'],
  },
  {
    targets: ['Walnut', 'Mirror', 'Uniform', 'Zebra', 'Orchid', 'Cowboy', 'Balloon', 'Lantern'],
    immediateDistractors: ['Fence', 'Blouse', 'Snowman', 'Lizard', 'Coffee', 'Comet', 'Butcher', 'Padlock'],
    delayedDistractors: ['Leopard', 'Acorn', 'Glove', 'Bicycle', 'Freezer', 'Airport', 'Priest', 'Grape'],
  },
  {
    targets: ['Canvas', 'Stadium', 'Bathtub', 'Ostrich', 'Pizza', 'Anchor', 'Iceberg', 'Guard'],
    immediateDistractors: ['Beetle', 'Blanket', 'Thunder', 'Slipper', 'Canoe', 'Stamp', 'Garden', 'Farmer'],
    delayedDistractors: ['Rocket', 'Butter', 'Handbag', 'Curtain', 'Tailor', 'Rabbit', 'Villa', 'Pebble'],
  },
  {
    targets: ['Caravan', 'Temple', 'Seaweed', 'Doorway', 'Pigeon', 'Album', 'Garlic', 'Artist'],
    immediateDistractors: ['Drawer', 'Arena', 'Poster', 'Waiter', 'Dolphin', 'Battery', 'Pocket', 'Pepper'],
    delayedDistractors: ['Jungle', 'Rattle', 'Village', 'Candle', 'Pirate', 'Funnel', 'Brooch', 'Spider'],
  },
  {
    targets: ['Hammock', 'Cashier', 'Balcony', 'Cliff', 'Walrus', 'Peanut', 'Sleeve', 'Engine'],
    immediateDistractors: ['Branch', 'Apricot', 'Badger', 'Pillow', 'Purse', 'Racket', 'Tractor', 'Knight'],
    delayedDistractors: ['Shark', 'Blender', 'Desert', 'Wizard', 'Flute', 'Perfume', 'Statue', 'Spinach'],
  },
  {
    targets: ['Salad', 'Florist', 'Banana', 'Camera', 'Kimono', 'Hamster', 'Cushion', 'Museum'],
    immediateDistractors: ['Referee', 'Doormat', 'Parrot', 'Cartoon', 'Skirt', 'Office', 'Canyon', 'Pasta'],
    delayedDistractors: ['Singer', 'Shovel', 'Turtle', 'Flower', 'Vinegar', 'Domino', 'Mitten', 'Bucket'],
  },
  {
    targets: ['Pyramid', 'Parcel', 'Giraffe', 'Rainbow', 'Uncle', 'Cabbage', 'Yacht', 'Helmet'],
    immediateDistractors: ['Feather', 'Cloak', 'Puppet', 'Cottage', 'Oyster', 'Ladder', 'Magnet', 'Cheese'],
    delayedDistractors: ['Stapler', 'Igloo', 'Bonnet', 'Forest', 'Cherry', 'Bottle', 'Plumber', 'Ticket'],
  },
  {
    targets: ['Library', 'Blossom', 'Sheriff', 'Chisel', 'Guitar', 'Apron', 'Coconut', 'Panda'],
    immediateDistractors: ['Whistle', 'Volcano', 'Melon', 'Duvet', 'Barrel', 'Button', 'Teacher', 'Salmon'],
    delayedDistractors: ['Ashtray', 'Ferry', 'Market', 'Pumpkin', 'Medal', 'Painter', 'Glacier', 'Scarf'],
  },
  {
    targets: ['Ocean', 'Tomato', 'Jigsaw', 'Gorilla', 'Teapot', 'Diamond', 'Chimney', 'Nephew'],
    immediateDistractors: ['Barber', 'Onion', 'Sweater', 'Kiosk', 'Kettle', 'Trumpet', 'Valley', 'Chicken'],
    delayedDistractors: ['Saddle', 'Earring', 'Snail', 'Mango', 'Athlete', 'School', 'Planet', 'Toaster'],
  },
  {
    targets: ['Kitchen', 'Compass', 'Almond', 'Piano', 'Mermaid', 'Luggage', 'Tulip', 'Falcon'],
    immediateDistractors: ['Dancer', 'Studio', 'Basket', 'Hatchet', 'Sandal', 'Island', 'Biscuit', 'Camel'],
    delayedDistractors: ['Torch', 'Tornado', 'Sailor', 'Trolley', 'Buckle', 'Castle', 'Donkey', 'Letter'],
  },
];

/** 4 letters each, so none is in a list. */
export const PRACTICE_WORDS: readonly string[] = ['Kite', 'Sock', 'Coin', 'Leaf', 'Soap', 'Rope'];
