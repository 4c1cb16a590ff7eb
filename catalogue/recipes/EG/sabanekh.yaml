title: {fr: Sabanekh, en: Sabanekh}
aliases: [épinards à l’égyptienne]
summary:
  fr: Épinards à l’aneth, à la tomate et aux pois chiches, servis avec du riz, la version sans viande de ce ragoût d’hiver.
  en: Spinach with dill, tomato and chickpeas, served with rice, the meatless version of this winter stew.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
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
  - fr: "Mettez le riz sur le feu avec l’eau salée : dès l’ébullition, couvrez et laissez cuire 20 min à feu doux."
    en: "Start the rice in the salted water: as soon as it boils, cover and lower the heat for 20 min."
  - fr: Pendant ce temps, faites dorer l’oignon et l’ail 4 min dans le ghee, ajoutez les tomates et laissez réduire 5 min.
    en: Meanwhile, brown the onion and garlic in the ghee for 4 min, then add the tomatoes and reduce for 5 min.
  - fr: Faites-y tomber les épinards et l’aneth, ajoutez les pois chiches égouttés, salez et cuisez 8 min sans couvrir.
    en: Wilt in the spinach and dill, add the drained chickpeas, season and cook for 8 min uncovered.
  - fr: Servez encore juteux, à côté du riz.
    en: Serve while still juicy, beside the rice.
