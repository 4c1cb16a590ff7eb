title: {fr: Maraq digir, en: Maraq digir}
summary:
  fr: Haricots à la tomate et au xawaash, un dîner simple que l’on sauce avec du pain.
  en: Beans with tomato and xawaash, a simple supper mopped up with bread.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 25
art: {vessel: enamel, plating: beside, base: baguette, sauce: beans red, toppings: [chilli green], finish: herbs}
ingredients:
  - 2 tin tinned_kidney_beans
  - 1 onion | haché | chopped
  - 3 tomato | hachées | chopped
  - 1 green_chilli | fendu | slit
  - 2 tsp xawaash
  - 2 tbsp vegetable_oil
  - 250 ml water
  - 8 sprig fresh_coriander
  - 4 bread_roll
  - salt
steps:
  - fr: Laissez l’oignon blondir 4 min dans l’huile et réveillez-y le xawaash.
    en: Let the onion colour in the oil for 4 min and wake the xawaash in it.
  - fr: Faites-y fondre tomates et piment 5 min.
    en: Melt the tomatoes and chilli into it for 5 min.
  - fr: Ajoutez les haricots rincés, l’eau et du sel ; cuisez 10 min en en écrasant quelques-uns.
    en: Add the rinsed beans, water and salt; cook for 10 min, squashing a few.
  - fr: Effeuillez la coriandre dessus et servez avec les petits pains.
    en: Pick the coriander over the top and serve with the bread rolls.
