title: {fr: Sabanekh, en: Sabanekh}
aliases: [épinards à l’égyptienne, سبانخ]
summary:
  fr: Épinards à l’aneth, à la tomate et aux pois chiches, servis avec du riz, la version sans viande de ce ragoût d’hiver.
  en: Spinach with dill, tomato and chickpeas, served with rice, the meatless version of this winter stew.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
freezes: true
starch: {side: eg-roz-abyad, dish: {fr: Sabanekh, en: Sabanekh}, alternatives: [eg-roz-bil-shareya, eg-pain-baladi]}
art: {vessel: clay, plating: beside, base: rice, sauce: leafy dark_green red, toppings: [chickpeas, lime]}
ingredients:
  - 750 g spinach | hachés | chopped
  - 280 g short_grain_rice for_starch
  - 1 onion | haché | chopped
  - 5 clove garlic | pilées | crushed
  - 3 tomato | mixées | blended
  - 1 tin tinned_chickpeas
  - 1 bunch dill | haché | chopped
  - 2 tbsp ghee
  - 450 ml water for_starch
  - salt
steps:
  - fr: Faites dorer l’oignon et l’ail 4 min dans le ghee, ajoutez les tomates et laissez réduire 10 min à feu doux.
    en: Brown the onion and garlic in the ghee for 4 min, then add the tomatoes and reduce over low heat for 10 min.
  - fr: Pendant ce temps, mettez le riz sur le feu avec l’eau salée ; dès l’ébullition, couvrez et laissez cuire 20 min à feu doux.
    en: Meanwhile, start the rice in the salted water; as soon as it boils, cover and cook over low heat for 20 min.
    for_starch: true
  - fr: Faites-y tomber les épinards et l’aneth, ajoutez les pois chiches égouttés, salez et cuisez 8 min sans couvrir.
    en: Wilt in the spinach and dill, add the drained chickpeas, season and cook for 8 min uncovered.
  - fr: Servez encore juteux, à côté du riz.
    en: Serve while still juicy, beside the rice.
    for_starch: true
