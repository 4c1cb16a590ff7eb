title: {fr: Sabanekh, en: Sabanekh}
aliases: [épinards à l’égyptienne]
summary:
  fr: Épinards à l’aneth, à la tomate et aux pois chiches, un déjeuner d’hiver servi avec du riz.
  en: Spinach with dill, tomato and chickpeas, a winter lunch served with rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
art: {vessel: clay, plating: beside, base: rice, sauce: leafy dark_green red, toppings: [chickpeas, lime]}
ingredients:
  - 750 g spinach | hachés | chopped
  - 280 g short_grain_rice
  - 1 onion | haché | chopped
  - 5 clove garlic | pilées | crushed
  - 3 tomato | mixées | blended
  - 1 tin tinned_chickpeas
  - 1 bunch dill | haché | chopped
  - 2 tbsp ghee
  - 450 ml water
  - salt
steps:
  - fr: "Lancez le riz avec l’eau salée : dès l’ébullition, couvrez et baissez le feu pour 20 min."
    en: "Start the rice in the salted water: as soon as it boils, cover and lower the heat for 20 min."
  - fr: Pendant ce temps, faites dorer oignon et ail 4 min dans le ghee et ajoutez les tomates pour 5 min.
    en: Meanwhile, brown the onion and garlic in the ghee for 4 min and add the tomatoes for 5 min.
  - fr: Faites-y tomber les épinards et l’aneth, ajoutez les pois chiches, salez et cuisez 8 min sans couvrir.
    en: Wilt in the spinach and dill, add the chickpeas, season and cook for 8 min uncovered.
  - fr: Servez encore juteux, contre le riz.
    en: Serve while still juicy, against the rice.
