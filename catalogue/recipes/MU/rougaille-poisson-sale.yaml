title: {fr: Rougaille poisson salé, en: Salt fish rougaille}
aliases: [rougay pwason sale]
summary:
  fr: Miettes de poisson salé frites dans la tomate, le plat du placard, même par temps de cyclone.
  en: Fried flakes of salt fish in tomato, the store-cupboard meal even in cyclone weather.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 2
freezes: true
goes_with: [mu-achard-legumes]
starch: {side: mu-riz-blanc, dish: {fr: Rougaille poisson salé, en: Salt fish rougaille}, alternatives: [mu-pain-maison, mu-farata-nature]}
art: {vessel: calabash, plating: beside, base: rice, sauce: minced red, toppings: [chilli green], finish: herbs}
ingredients:
  - 220 g salt_cod | à défaut de snoek salé | in place of salted snoek
  - 5 tomato | hachées | chopped
  - 2 onion | émincés | sliced
  - 3 clove garlic | écrasées | crushed
  - 10 g ginger | râpé | grated
  - 2 green_chilli optional
  - 3 sprig thyme
  - 3 tbsp vegetable_oil
  - 280 g rice for_starch
steps:
  - fr: Faites bouillir la morue 10 min, deux fois, en changeant l’eau. Émiettez-la sans peau ni arêtes.
    en: Boil the salt cod for 10 min, twice, changing the water. Flake it free of skin and bones.
  - fr: Faites-la croustiller 5 min dans l’huile, puis ajoutez les oignons, l’ail, le gingembre, les piments et le thym pour 4 min.
    en: Crisp it in the oil for 5 min, then add the onions, garlic, ginger, chillies and thyme for 4 min.
  - fr: Mettez les tomates et laissez-les confire 15 min, presque à sec.
    en: Put in the tomatoes and let them cook down for 15 min, until nearly dry.
  - fr: "Pendant ce temps, faites bouillir le riz 13 min et égouttez-le : laissé nature, il équilibre le poisson."
    en: "Meanwhile, boil the rice for 13 min and drain: left plain, it balances the fish."
    for_starch: true
