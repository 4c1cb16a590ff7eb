title: {fr: Makrouna bel salsa, en: Makrouna bel salsa}
aliases: [pâtes à la tunisienne, ma9rouna, مقرونة بالصالصة]
summary:
  fr: Pâtes enrobées d’une sauce rouge et piquante au poulet, le plat le plus fréquent de la semaine.
  en: Pasta coated in a fiery red chicken sauce, the most frequent dish of the week.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
keeps: 2
goes_with: [tn-slata-tounsia]
art: {vessel: plate, plating: crown, base: macaroni red, toppings: [drumstick, chilli green]}
ingredients:
  - 380 g macaroni
  - 4 chicken_thigh
  - 1 onion | haché | chopped
  - 5 clove garlic | pilé | pounded
  - 100 g tomato_paste
  - 1 tbsp harissa optional
  - 1 tbsp tabil
  - 2 bay_leaf
  - 4 green_chilli optional | doux | mild
  - 3 tbsp olive_oil
  - 600 ml water
  - salt
steps:
  - fr: Frottez le poulet de tabil et de sel et faites-le rissoler 8 min dans l’huile avec l’oignon.
    en: Rub the chicken with the tabil and salt and brown it in the oil with the onion for 8 min.
  - fr: Ajoutez le concentré de tomate et la harissa et faites-les frire 5 min en mouillant d’un peu d’eau à la fois.
    en: Add the tomato purée and harissa and fry for 5 min, loosening with small splashes of water.
  - fr: Versez le reste de l’eau avec le laurier et cuisez 25 min. Ajoutez l’ail et les piments fendus pour 10 min ; le jus du poulet doit être clair.
    en: Pour in the rest of the water with the bay leaves and cook for 25 min. Add the garlic and slit chillies for 10 min; the chicken juices must run clear.
  - fr: Pendant ce temps, cuisez les macaronis 10 min. Mélangez-les à la sauce jusqu’à ce qu’ils soient tout rouges et posez dessus poulet et piments.
    en: Meanwhile, boil the macaroni for 10 min. Toss with the sauce until red all over and put the chicken and chillies on top.
