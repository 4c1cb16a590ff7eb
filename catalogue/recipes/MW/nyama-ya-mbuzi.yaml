title: {fr: Nyama ya mbuzi, en: Nyama ya mbuzi}
aliases: [mbuzi, goat stew, ragoût de chèvre]
summary:
  fr: Chèvre mijotée avec seulement tomate et oignon, la viande des jours de marché et des mariages.
  en: Goat stewed with only tomato and onion, the meat of market days and weddings.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
frequency: sometimes
occasions: [ceremony, eid_adha]
keeps: 3
freezes: true
goes_with: [mw-therere, mw-thobwa]
starch: {side: mw-nsima, dish: {fr: Nyama ya mbuzi, en: Nyama ya mbuzi}, alternatives: [tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball, sauce: smooth brown orange, toppings: [meat]}
ingredients:
  - 850 g goat | à l’os, en morceaux | on the bone, in pieces
  - 2 tbsp vegetable_oil
  - 750 ml water
  - 2 onion | émincés | sliced
  - 4 tomato | hachées | chopped
  - 1 bird_chilli optional
  - 1.1 l water for_starch | pour le nsima | for the nsima
  - 330 g maize_flour for_starch
  - salt
steps:
  - fr: Faites suer la viande de chèvre salée 10 min dans une marmite sèche et fermée, puis ajoutez l’huile et laissez-la brunir 6 min.
    en: Sweat the salted goat for 10 min in a dry, closed pot, then add the oil and let it brown for 6 min.
  - fr: Versez l’eau et laissez frémir 1 h 10, jusqu’à ce qu’un couteau entre sans effort.
    en: Pour in the water and simmer for 1 h 10, until a knife slips in.
  - fr: Ajoutez les oignons, les tomates et le piment entier, et faites réduire 20 min à découvert.
    en: Add the onions, tomatoes and whole chilli, and reduce with the lid off for 20 min.
  - fr: "Pendant ce temps, cuisez le nsima : un tiers de la farine de maïs 12 min dans l’eau, puis le reste, battu 6 min."
    en: "Meanwhile, cook the nsima: a third of the maize flour for 12 min in the water, then the rest, beaten for 6 min."
    for_starch: true
