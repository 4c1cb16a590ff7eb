title: {fr: Nyemba, en: Nyemba}
aliases: [nsima ndi nyemba]
summary:
  fr: Haricots à demi écrasés et nsima de maïs complet, le déjeuner de la plupart des foyers.
  en: Half-crushed beans with wholegrain nsima, lunch in most households.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
frequency: everyday
keeps: 3
freezes: true
goes_with: [mw-therere]
starch: {side: mw-nsima, dish: {fr: Nyemba, en: Nyemba}, alternatives: [tz-wali-mweupe]}
advance:
  hours: 8
  fr: Triez et lavez les haricots rouges, puis laissez-les dans l’eau.
  en: Pick over and wash the kidney beans, then leave them in water.
art: {vessel: clay, plating: beside, base: ball cream, sauce: beans brown, toppings: [chilli]}
ingredients:
  - 220 g kidney_beans
  - 4 tomato | hachées | chopped
  - 4 spring_onion | émincés | sliced
  - 1 bird_chilli optional
  - 1.5 tbsp vegetable_oil
  - 280 g maize_flour for_starch | complète | wholegrain
  - 1 l water for_starch | pour le nsima | for the nsima
  - salt
steps:
  - fr: Changez l’eau, faites bouillir les haricots 10 min à gros bouillons et poursuivez 1 h à feu doux, jusqu’à ce qu’ils soient tendres.
    en: Change the water, boil the beans hard for 10 min and continue for 1 h over low heat, until tender.
  - fr: Faites frire les tomates, les oignons verts et le piment oiseau 7 min dans l’huile. Écrasez-y une louche de haricots.
    en: Fry the tomatoes, spring onions and bird’s eye chilli in the oil for 7 min. Mash in a ladle of beans.
  - fr: Reversez dans la marmite, salez et laissez épaissir 20 min.
    en: Return this to the pot, season and let it thicken for 20 min.
  - fr: Pendant ce temps, incorporez petit à petit la farine de maïs à l’eau très chaude ; complète, elle demande 20 min de cuisson.
    en: Meanwhile, work the maize flour little by little into the very hot water; being wholegrain, it needs 20 min of cooking.
    for_starch: true
