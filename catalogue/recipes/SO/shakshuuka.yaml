title: {fr: Shakshuka somalienne, en: Somali shakshuka}
aliases: [ukun iyo yaanyo]
summary:
  fr: Œufs brouillés dans une fondue d’oignon et de tomate au xawaash, pour le matin ou un souper léger.
  en: Eggs scrambled into onion and tomato cooked down with xawaash, for the morning or a light supper.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 20
frequency: everyday
occasions: [suhoor]
keeps: 0
goes_with: [so-shaah]
starch: {side: et-dabo, dish: {fr: Shakshuka somalienne, en: Somali shakshuka}, alternatives: [so-canjeero-nature, so-kimis]}
art: {vessel: skillet, plating: beside, base: loaf, sauce: chunky orange, toppings: [tomato, chilli green]}
ingredients:
  - 7 egg
  - 1 red_onion | haché | chopped
  - 3 tomato | en dés | diced
  - 1 green_chilli optional | haché | chopped
  - 1.5 tsp xawaash
  - 2 tbsp vegetable_oil
  - 6 sprig fresh_coriander optional
  - 4 bread_roll for_starch
  - salt
steps:
  - fr: Faites fondre l’oignon rouge et le piment 4 min dans l’huile.
    en: Soften the red onion and chilli in the oil for 4 min.
  - fr: Ajoutez le xawaash, les tomates et du sel, et laissez compoter 6 min.
    en: Add the xawaash, tomatoes and salt, and stew for 6 min.
  - fr: Cassez les œufs par-dessus, crevez les jaunes et remuez 3 min, jusqu’à ce que plus rien ne coule. Effeuillez la coriandre dessus.
    en: Break the eggs on top, burst the yolks and stir for 3 min, until nothing is runny. Strip the coriander over it.
  - fr: Servez avec les petits pains.
    en: Serve with the bread rolls.
    for_starch: true
