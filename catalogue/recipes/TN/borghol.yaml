title: {fr: Borghol jari, en: Tunisian bulgur soup}
aliases: [borghol jeri, برغل جاري]
summary:
  fr: Blé concassé en soupe épaisse avec fèves et pois chiches, un souper d’hiver, ici dans sa version sans viande.
  en: Cracked wheat in a thick soup with broad beans and chickpeas, a winter supper, here in its meatless version.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 3
freezes: true
art: {vessel: clay, plating: pool, base: porridge rust, toppings: [chickpeas, beans green]}
ingredients:
  - 240 g bulgur | gros | coarse
  - 200 g fresh_broad_beans
  - 0.5 tin tinned_chickpeas | égouttés | drained
  - 1 onion | haché | chopped
  - 4 clove garlic | pilé | pounded
  - 3 tbsp tomato_paste
  - 2 dried_chilli optional
  - 2 tsp tabil
  - 4 tbsp olive_oil
  - 1.7 l water
  - salt
steps:
  - fr: Faites dorer l’oignon et les piments séchés 5 min dans l’huile, puis délayez-y le concentré de tomate.
    en: Brown the onion and dried chillies in the oil for 5 min, then stir in the tomato purée.
  - fr: Ajoutez l’eau, les fèves et les pois chiches et donnez 10 min d’ébullition.
    en: Add the water, broad beans and chickpeas and boil for 10 min.
  - fr: Versez le boulgour, salez et cuisez 20 min à feu doux, jusqu’à ce que les grains s’ouvrent.
    en: Pour in the bulgur, season and cook gently for 20 min, until the grains open.
  - fr: Ajoutez l’ail et le tabil et laissez infuser 3 min sous le couvercle.
    en: Add the garlic and tabil and let them infuse under the lid for 3 min.
