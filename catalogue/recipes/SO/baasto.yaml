title: {fr: Baasto iyo suugo, en: Baasto iyo suugo}
aliases: [suugo suqaar, spaghettis somaliens]
summary:
  fr: Spaghettis à la sauce de viande épicée et à la pomme de terre, le déjeuner de Mogadiscio, banane comprise.
  en: Spaghetti with spiced meat and potato sauce, Mogadishu’s lunch, banana included.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 3
freezes: true
goes_with: [so-basbaas]
starch: {side: so-baasto-cad, dish: {fr: Suugo, en: Suugo}, alternatives: [mu-riz-blanc]}
art: {vessel: plate, plating: beside, base: noodles, sauce: minced red, toppings: [banana], finish: herbs}
ingredients:
  - 340 g spaghetti for_starch
  - 300 g minced_beef
  - 1 onion | haché | chopped
  - 1 potato | en petits dés | finely diced
  - 1 tin tinned_tomatoes
  - 1 tbsp xawaash
  - 3 clove garlic
  - 0.5 bunch fresh_coriander
  - 2 tbsp vegetable_oil
  - 2 banana optional
  - salt
steps:
  - fr: Faites brunir l’oignon et le bœuf haché 8 min dans l’huile avec le xawaash.
    en: Brown the onion and minced beef in the oil with the xawaash for 8 min.
  - fr: Ajoutez les tomates, la pomme de terre, du sel et un peu d’eau, et laissez mijoter 25 min à couvert.
    en: Add the tomatoes, potato, salt and a little water, and simmer with a lid for 25 min.
  - fr: Pendant ce temps, cuisez les spaghettis 10 min à l’eau bouillante salée et égouttez-les.
    en: Meanwhile, boil the spaghetti in salted water for 10 min and drain it.
    for_starch: true
  - fr: Pilez l’ail avec la coriandre et mêlez-les à la sauce 2 min. Servez avec la banane, à couper dans l’assiette.
    en: Pound the garlic with the coriander and stir into the sauce for 2 min. Serve with the banana, to slice onto the plate.
  - fr: Versez sur les spaghettis.
    en: Pour over the spaghetti.
    for_starch: true
