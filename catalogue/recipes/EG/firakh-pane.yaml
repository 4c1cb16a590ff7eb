title: {fr: Firakh pané et macarona, en: Firakh pané with macarona}
aliases: [ferakh baneh, فراخ بانيه]
summary:
  fr: Escalopes marinées au jus d’oignon et pâtes à la tomate, le déjeuner préféré au retour de l’école.
  en: Cutlets steeped in onion juice, with tomato pasta, the favourite lunch after school.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: everyday
keeps: 1
goes_with: [eg-salata-baladi]
art: {vessel: plate, plating: beside, base: macaroni rust, toppings: [patty gold, lime]}
ingredients:
  - 500 g chicken_breast | en fines escalopes | in thin cutlets
  - 1 onion | mixé | blended
  - 1 tsp baharat
  - 2 egg
  - 120 g breadcrumbs
  - 280 g macaroni
  - 4 tbsp tomato_paste
  - 3 clove garlic | hachées | chopped
  - 300 ml vegetable_oil for_frying
  - 0.75 tsp salt | pour le poulet | for the chicken
  - salt
steps:
  - fr: Laissez le poulet 30 min au frais avec l’oignon, le baharat et le sel mesuré.
    en: Leave the chicken in the fridge for 30 min with the onion, baharat and measured salt.
  - fr: Pendant ce temps, cuisez les macaronis 10 min à l’eau salée. Faites revenir l’ail et le concentré de tomate dans un peu d’huile, allongez d’eau des pâtes et enrobez-les de cette sauce.
    en: Meanwhile, boil the macaroni in salted water for 10 min. Fry the garlic and tomato purée in a little of the oil, thin with pasta water and coat the pasta in this sauce.
  - fr: Passez les escalopes dans les œufs battus et pressez-les dans la chapelure.
    en: Dip the cutlets in the beaten eggs and press them into the breadcrumbs.
  - fr: Faites-les frire 3 min par face et par fournée à 170 °C, jusqu’à ce qu’elles soient blanches à cœur, et servez avec les pâtes.
    en: Fry at 170 °C for 3 min a side per batch, until white right through, and serve with the pasta.
