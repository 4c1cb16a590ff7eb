title: {fr: Ragoût d’huîtres gambien, en: Gambian oyster stew}
summary:
  fr: Les huîtres de mangrove des cueilleuses de Banjul en sauce tomate au gingembre, de mars à juin.
  en: The mangrove oysters of Banjul’s women harvesters in a gingery tomato sauce, from March to June.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: regional
keeps: 1
starch: {side: ci-riz-blanc, dish: {fr: Ragoût d’huîtres gambien, en: Gambian oyster stew}, alternatives: [sn-pain]}
art: {vessel: clay, plating: beside, base: rice, sauce: chunky red, toppings: [mussel grey, pepper green]}
ingredients:
  - 32 oysters | décoquillées, avec leur eau | shucked, with their liquor
  - 3 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 1 green_pepper | en dés | diced
  - 15 g ginger | râpé | grated
  - 4 tomato | concassées | chopped
  - 2 bay_leaf
  - 1 red_chilli optional | haché | chopped
  - 400 g rice for_starch
  - salt for_starch | pour le riz | for the rice
steps:
  - fr: Faites revenir les oignons, le poivron, le gingembre et le piment 6 min dans l’huile.
    en: Fry the onions, green pepper, ginger and chilli in the oil for 6 min.
  - fr: Ajoutez les tomates, le laurier et l’eau filtrée des huîtres, et laissez épaissir 14 min.
    en: Add the tomatoes, bay leaves and strained oyster liquor, and let it thicken for 14 min.
  - fr: Pendant ce temps, faites cuire le riz 12 min à grande eau salée et égouttez-le bien.
    en: Meanwhile, boil the rice in plenty of salted water for 12 min and drain it well.
    for_starch: true
  - fr: Cuisez les huîtres 6 min dans la sauce, jusqu’à ce que leurs bords frisent.
    en: Cook the oysters in the sauce for 6 min, until their edges curl.
