title: {fr: Pap en wors, en: Pap and wors}
aliases: [pap and sheba, boerewors and pap]
summary:
  fr: Spirale de saucisse à la coriandre, pâte de maïs et sauce tomate-oignon, le socle de tout braai.
  en: A coil of coriander sausage with stiff pap and tomato-onion gravy, the bedrock of any braai.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 3
freezes: true
goes_with: [za-beetroot-salad, za-sousboontjies]
starch: {side: za-stywe-pap, dish: {fr: Boerewors et sauce tomate, en: Wors with tomato gravy}, alternatives: [za-uphuthu, za-mashed-potato]}
art: {vessel: clay, plating: beside, base: mash white, sauce: onion red, toppings: [sausage]}
ingredients:
  - 550 g boerewors
  - 300 g maize_flour for_starch
  - 900 ml water for_starch | bouillante | boiling
  - 1 tin tinned_tomatoes
  - 2 onion
  - 1 tsp sugar
  - 1 tbsp vegetable_oil
  - salt
steps:
  - fr: Attendrissez les oignons émincés dans l’huile, ajoutez les tomates, le sucre et du sel et laissez épaissir 15 min.
    en: Soften the sliced onions in the oil, add the tomatoes, sugar and salt and let it thicken for 15 min.
  - fr: Pendant ce temps, fouettez la farine de maïs dans l’eau salée, couvrez et laissez 25 min sur le plus petit feu, en remuant de temps en temps.
    en: Meanwhile, whisk the maize flour into the salted water, cover and leave on the lowest heat for 25 min, stirring now and then.
    for_starch: true
  - fr: Pendant ce temps, grillez la boerewors enroulée 7 min par face, sans la piquer, jusqu’à ce qu’elle soit cuite à cœur mais juteuse.
    en: Meanwhile, grill the coiled boerewors for 7 min a side, without pricking it, until cooked through but juicy.
  - fr: Coupez la saucisse en tronçons et servez-la avec la sauce.
    en: Cut the wors into lengths and serve it with the gravy.
