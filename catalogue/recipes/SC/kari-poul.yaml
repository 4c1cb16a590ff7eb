title: {fr: Kari koko poul, en: Seychelles chicken curry}
aliases: [kari poul, cari coco de poulet]
summary:
  fr: Poulet au massalé, au thym et au lait de coco, le favori des comptoirs à emporter de Victoria.
  en: Chicken with masala, thyme and coconut milk, the favourite of Victoria’s takeaway counters.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
keeps: 3
goes_with: [sc-satini-papay]
starch: {side: mu-riz-blanc, dish: {fr: Kari koko poul, en: Seychelles chicken curry}, alternatives: [st-fruta-pao-cozida]}
art: {vessel: calabash, plating: beside, base: rice, sauce: creamy yellow, toppings: [drumstick, potato, cinnamon]}
ingredients:
  - 800 g chicken | en petits morceaux | in small pieces
  - 300 ml coconut_milk
  - 2 potato | en cubes | cubed
  - 1 onion | émincé | sliced
  - 3 clove garlic | pilé | pounded
  - 15 g ginger | pilé | pounded
  - 1 tbsp garam_masala
  - 1.5 tsp turmeric
  - 3 sprig thyme
  - 1 cinnamon_stick
  - 1 tbsp vegetable_oil
  - 280 g basmati_rice for_starch
  - salt
steps:
  - fr: Roulez le poulet dans le curcuma et du sel, et dorez-le 8 min dans l’huile.
    en: Roll the chicken in the turmeric and salt, and brown it in the oil for 8 min.
  - fr: Ajoutez l’oignon, l’ail, le gingembre, le garam masala, le thym et la cannelle, et remuez 4 min.
    en: Add the onion, garlic, ginger, garam masala, thyme and cinnamon, and stir for 4 min.
  - fr: Mettez les pommes de terre, le lait de coco et de l’eau à mi-hauteur. Laissez frémir 30 min, jusqu’à ce que le jus du poulet soit clair.
    en: Put in the potatoes, coconut milk and water to come halfway up. Simmer for 30 min, until the chicken juices run clear.
  - fr: Pendant ce temps, rincez le riz, faites-le bouillir 10 min à l’eau salée et égouttez-le ; il recevra la sauce.
    en: Meanwhile, rinse the rice, boil it in salted water for 10 min and drain; it will take the sauce.
    for_starch: true
