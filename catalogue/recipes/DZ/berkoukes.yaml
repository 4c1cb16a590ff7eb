title: {fr: Berkoukes, en: Berkoukes}
aliases: [aïch, mardoud, berkoukech, بركوكس, عيش]
summary:
  fr: Gros grains de semoule cuits dans un bouillon rouge de poulet et de légumes, pour Yennayer et les soirs de froid.
  en: Large semolina pearls cooked in a red chicken and vegetable broth, for Yennayer and cold evenings.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: everyday
keeps: 2
art: {vessel: bowl, plating: pool, sauce: beans orange, toppings: [drumstick, carrot, chickpeas], finish: herbs}
ingredients:
  - 280 g berkoukes
  - 600 g chicken | en petits morceaux | in small pieces
  - 1 onion | haché | chopped
  - 3 clove garlic | écrasées | crushed
  - 2 carrot | en dés | diced
  - 1 turnip | en dés | diced
  - 0.5 tin tinned_chickpeas | égouttés | drained
  - 2 tbsp tomato_paste
  - 2 tsp ras_el_hanout
  - 3 tbsp olive_oil
  - 0.5 bunch fresh_coriander
  - 1.8 l water
  - salt
steps:
  - fr: Colorez le poulet et l’oignon 8 min dans l’huile, puis enrobez-les d’ail, de concentré de tomate et de ras el-hanout.
    en: Brown the chicken and onion in the oil for 8 min, then coat them with the garlic, tomato purée and ras el hanout.
  - fr: Ajoutez carottes, navet, eau et sel ; faites cuire 30 min à petits bouillons, jusqu’à ce que le poulet soit cuit à cœur.
    en: Add the carrots, turnip, water and salt; boil gently for 30 min, until the chicken is cooked through.
  - fr: "Versez le berkoukes en pluie, puis les pois chiches. Remuez souvent pendant 20 min : les grains doivent être tendres et baigner encore."
    en: "Sprinkle in the berkoukes, then the chickpeas. Stir often for 20 min: the pearls should be tender and still soupy."
  - fr: Ciselez la coriandre dessus et servez aussitôt, car le plat épaissit vite.
    en: Snip the coriander over it and serve at once, as it thickens fast.
