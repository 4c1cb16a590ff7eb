title: {fr: Poulet du village, en: Village chicken}
aliases: [inkoko, nkhuku ya mudzi]
summary:
  fr: Poulet de cour longuement bouilli, puis doré dans sa graisse, que l’on tue pour un hôte de marque.
  en: A yard chicken boiled at length, then browned in its own fat, killed for an important guest.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
festive: true
frequency: sometimes
occasions: [christmas, ceremony]
keeps: 3
freezes: true
goes_with: [zm-kalembula]
starch: {side: zm-nshima, dish: {fr: Poulet du village, en: Village chicken}, alternatives: [tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball, sauce: clear rust gold, toppings: [drumstick, tomato]}
ingredients:
  - 1.2 kg chicken | fermier, découpé | free-range, jointed
  - 650 ml water
  - 1.2 l water for_starch | pour le nshima | for the nshima
  - 1 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 4 tomato | pelées, hachées | peeled and chopped
  - 340 g maize_flour for_starch
  - salt
steps:
  - fr: Faites bouillir le poulet avec du sel et l’eau 1 h 10, jusqu’à ce qu’il soit tendre, son jus clair et la marmite sèche.
    en: Boil the chicken with salt and the water for 1 h 10, until it is tender, its juices run clear and the pot is dry.
  - fr: Ajoutez l’huile et laissez les morceaux attacher et brunir 10 min.
    en: Add the oil and let the pieces catch and brown for 10 min.
  - fr: Décollez les sucs avec l’oignon, les tomates et un trait d’eau, et laissez mijoter 22 min, sans aucune épice.
    en: Lift the crust with the onion, tomatoes and a dash of water, and simmer for 22 min, with no spice at all.
  - fr: Pendant ce temps, faites un nshima souple en ajoutant la farine de maïs, en plusieurs fois, à l’eau chaude ; il cuit en 20 min.
    en: Meanwhile, make a supple nshima by adding the maize flour, in several goes, to the hot water; it cooks in 20 min.
    for_starch: true
