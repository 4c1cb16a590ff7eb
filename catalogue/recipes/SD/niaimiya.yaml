title: {fr: Niaïmiya, en: Ni’aimiya}
aliases: [naeamia, nuaimiah, نعيمية, ملاح نعيمية]
summary:
  fr: Sauce orangée de viande hachée, de tomate, de yaourt et d’arachide, servie sur l’assida pendant le ramadan.
  en: An orange sauce of mince, tomato, yoghurt and peanut, served on aseeda in Ramadan.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
occasions: [iftar]
keeps: 2
goes_with: [sd-balila-adasi]
starch: {side: sd-asida, dish: {fr: Niaïmiya, en: Ni’aimiya}, alternatives: [sd-kisra, sd-gurasa]}
art: {vessel: clay, plating: beside, base: ball cream, sauce: creamy orange, toppings: [chilli green]}
ingredients:
  - 200 g minced_beef
  - 2 onion | hachés | chopped
  - 2 tbsp vegetable_oil
  - 3 tbsp tomato_paste
  - 400 g yoghurt
  - 2 tbsp peanut_paste
  - 2 tsp dried_okra | en poudre | powdered
  - 2 clove garlic | pilées | crushed
  - 300 g sorghum_flour for_starch
  - salt
steps:
  - fr: Dorez les oignons 10 min dans l’huile. Ajoutez le bœuf haché, le concentré de tomate et du sel, couvrez d’eau et cuisez 20 min.
    en: Brown the onions in the oil for 10 min. Add the minced beef, tomato purée and salt, cover with water and cook for 20 min.
  - fr: Pendant ce temps, délayez la farine de sorgho dans le double de son volume d’eau, faites-la épaissir 20 min à feu moyen en la travaillant à la spatule, et laissez-la prendre dans un saladier.
    en: Meanwhile, mix the sorghum flour with double its volume of water, work it with a paddle over medium heat for 20 min, and let it set in a basin.
    for_starch: true
  - fr: Lissez le yaourt avec la pâte d’arachide et l’ail, incorporez à la viande et tournez 10 min à petit feu.
    en: Whisk the yoghurt with the peanut butter and garlic until smooth, add to the meat and stir on a low flame for 10 min.
  - fr: Ajoutez le gombo séché et laissez épaissir 3 min.
    en: Stir in the dried okra and let it thicken for 3 min.
  - fr: Versez sur l’assida démoulée.
    en: Pour over the unmoulded aseeda.
    for_starch: true
