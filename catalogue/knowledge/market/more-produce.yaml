choose_papaya:
  questions:
    - Choisir une papaye
    - Is my papaya ripe?
  fr: Mûre, elle est surtout jaune et cède un peu sous le pouce. Évitez les taches molles et creuses.
  en: A ripe one is mostly yellow and gives slightly under the thumb. Avoid soft, sunken spots.

choose_aubergine:
  questions:
    - Choisir les aubergines
    - Choose garden eggs
  fr: Prenez-les fermes, lourdes et brillantes, avec une queue verte. Ridées, elles sont plus amères.
  en: Take them firm, heavy and glossy, with a green stalk. Wrinkled ones are more bitter.

choose_ginger:
  questions:
    - Choisir le gingembre
    - Choose garlic
  fr: Prenez-le ferme et lourd, sans rides, sans germes et sans moisissure.
  en: Take it firm and heavy, with no wrinkles, shoots or mould.

choose_sweet_potato:
  questions:
    - Choisir les patates douces
    - Choose cocoyam
  fr: Prenez des tubercules fermes et lourds, sans trous, sans zones molles et sans moisissure.
  en: Take firm, heavy tubers with no holes, soft patches or mould.

choose_attieke:
  questions:
    - Choisir l’attiéké
    - Choose gari
    - Buying garri
  fr: Les grains doivent être réguliers et bien séparés, avec une odeur à peine acide. Refusez tout sachet taché ou qui sent le moisi.
  en: The grains should be even and separate, with a mildly sour smell. Refuse any bag that is spotted or musty.
