title: {fr: Pois en sauce et chapatis, en: Pea stew with chapatis}
aliases: [kawo, obushaza]
summary:
  fr: Pois secs du Kigezi mijotés au curry, l’autre sauce de semaine quand on est las des haricots.
  en: Dried Kigezi peas simmered with curry powder, the other weekday sauce when beans begin to pall.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: everyday
keeps: 3
freezes: true
starch: {side: ke-chapati-nature, dish: {fr: Pois en sauce, en: Pea stew}, alternatives: [tz-wali-mweupe, ug-matooke-nature, ug-posho]}
art: {vessel: enamel, plating: beside, base: chapati, sauce: beans khaki, toppings: [carrot]}
ingredients:
  - 240 g split_peas | à défaut de pois secs entiers | in place of whole dried peas
  - 1 l water
  - 2 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 3 tomato | hachées | chopped
  - 1 carrot | en petits dés | finely diced
  - 1.5 tsp curry_powder
  - 4 chapati for_starch
  - salt
steps:
  - fr: Rincez les pois cassés et faites-les bouillir 40 min dans l’eau en écumant ; ils doivent être tendres sans tomber en purée.
    en: Rinse the split peas and boil them in the water for 40 min, skimming; they should be tender but not a purée.
  - fr: Dans une autre casserole, dorez l’oignon dans l’huile, puis ajoutez les tomates, la carotte et le curry, 10 min en tout.
    en: In another pan, brown the onion in the oil, then add the tomatoes, carrot and curry powder, 10 min in all.
  - fr: Versez-y les pois avec leur eau, salez et laissez mijoter 12 min, jusqu’à ce que le jus soit lié.
    en: Pour in the peas with their water, add salt and let it bubble for 12 min, until the liquid has body.
  - fr: Pendant ce temps, ranimez les chapatis sur une plaque chaude et roulez-les.
    en: Meanwhile, revive the chapatis on a hot griddle and roll them up.
    for_starch: true
