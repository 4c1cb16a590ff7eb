title: {fr: Gbolan dessi, en: Gbolan dessi}
aliases: [gbôh-lan dessi, sauce de chèvre]
summary:
  fr: Chèvre en sauce tomate épicée au girofle, servie avec du riz aux mariages et au Nouvel An.
  en: Goat in a clove-spiced tomato sauce, served with rice at weddings and New Year.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
festive: true
frequency: sometimes
occasions: [ceremony, eid_adha]
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Gbolan dessi, en: Gbolan dessi}, alternatives: [tg-ablo, tg-akoume-nature, ng-pounded-yam]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth rust red, toppings: [chop, chilli green]}
ingredients:
  - 850 g goat | en morceaux | in pieces
  - 6 tomato | mixées | blended
  - 2 onion
  - 25 g ginger
  - 4 cloves
  - 1 tsp aniseed
  - 1 calabash_nutmeg
  - 3 green_chilli optional
  - 3 tbsp vegetable_oil
  - 600 ml water
  - 320 g rice for_starch
  - salt
steps:
  - fr: Torréfiez les clous de girofle, l’anis et le pèbè, puis écrasez-les avec le gingembre et les oignons.
    en: Toast the cloves, aniseed and calabash nutmeg, then grind with the ginger and onions.
  - fr: Cuisez la chèvre 55 min à couvert avec cette pâte, l’eau et du sel.
    en: Cook the goat, covered, for 55 min with this paste, the water and salt.
  - fr: Égouttez-la et colorez-la 8 min dans l’huile. Ajoutez les tomates, les piments et le bouillon et laissez épaissir 25 min.
    en: Drain it and brown it in the oil for 8 min. Add the tomatoes, chillies and broth and let it thicken for 25 min.
  - fr: Pendant ce temps, faites gonfler le riz 18 min à couvert dans une fois et demie son volume d’eau salée, puis servez-le sous la viande.
    en: Meanwhile, let the rice swell for 18 min, covered, in one and a half times its volume of salted water on low heat, then serve it under the meat.
    for_starch: true
