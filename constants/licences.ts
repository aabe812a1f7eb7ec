import LICENCE_TEXTS from './licenceTexts.json';

export interface LicenceGroup {
  title: string;
  text: string;
  works: { name: string; holders: string }[];
}

/** Covers the packages in the phone bundles' source maps, and the native libraries that they link. */
export const LICENCE_GROUPS: LicenceGroup[] = [
  {
    title: 'SIL Open Font License 1.1',
    text: LICENCE_TEXTS['OFL-1.1'],
    works: [
      { name: 'Figtree', holders: '© 2022 The Figtree Project Authors' },
      { name: 'Font Awesome Free 6', holders: '© Font Awesome' },
    ],
  },
  {
    title: 'MIT License',
    text: LICENCE_TEXTS.MIT,
    works: [
      { name: 'React, React Native, Hermes and Metro', holders: '© Meta Platforms, Inc. and affiliates' },
      { name: 'Expo and its modules', holders: '© 2015–present 650 Industries, Inc.' },
      { name: 'React Navigation', holders: '© 2017 React Navigation Contributors' },
      { name: 'Reanimated, Worklets, Gesture Handler, Screens and Freeze', holders: '© 2016–2024 Software Mansion' },
      { name: 'React Native SVG', holders: '© 2015–2016 Horcrux' },
      { name: 'Safe Area Context', holders: '© 2019 Th3rd Wave' },
      { name: 'DateTimePicker and Slider', holders: '© React Native Community' },
      { name: 'Progress and Vector Icons', holders: '© 2015 Joel Arvidsson' },
      { name: 'React Hook Form', holders: '© 2019–present Beier (Bill) Luo' },
      { name: 'Zustand', holders: '© 2019 Paul Henschel' },
      { name: 'date-fns', holders: '© 2021 Sasha Koss and Lesha Koss' },
      { name: 'Babel runtime', holders: '© 2014–present Sebastian McKenzie and other contributors' },
      {
        name: 'Smaller libraries that these use',
        holders:
          '© Alexander Reardon, Andres Suarez, Andrey Sitnik, Dmitry Ivanov, Evgeny Poberezkin, Facebook, Inc., the fast_float authors, Forbes Lindesay, Georg Tavonius, GitHub, Inc., Heather Arthur, James Ide, Jameson Little, JD Ballard, Josh Junon, Mathieu Acthernoene, Phil Pluckthun, Satyajit Sahoo, Sebastian Mayr, Sindre Sorhus, Toru Nagashima and Victor Zverovich',
      },
    ],
  },
  {
    title: 'Apache License 2.0',
    text: LICENCE_TEXTS['Apache-2.0'],
    works: [
      { name: 'Folly, fbjni and SoLoader', holders: '© Meta Platforms, Inc. and affiliates' },
      { name: 'AndroidX, Material Components and Firebase Messaging', holders: '© Google LLC' },
      { name: 'Kotlin', holders: '© JetBrains s.r.o.' },
      { name: 'OkHttp and Okio', holders: '© Square, Inc.' },
      { name: 'Commons Codec and Commons IO', holders: '© The Apache Software Foundation' },
      { name: 'ShortcutBadger', holders: '© Leo Lin' },
    ],
  },
  {
    title: 'BSD 3-Clause License',
    text: LICENCE_TEXTS['BSD-3-Clause'],
    works: [
      { name: 'hoist-non-react-statics', holders: '© 2015 Yahoo! Inc.' },
      { name: 'glog and double-conversion', holders: '© Google Inc. and the V8 project authors' },
    ],
  },
  {
    title: 'ISC License',
    text: LICENCE_TEXTS.ISC,
    works: [
      { name: 'semver', holders: '© Isaac Z. Schlueter and Contributors' },
      { name: 'structured-clone', holders: '© 2021 Andrea Giammarchi' },
    ],
  },
];
