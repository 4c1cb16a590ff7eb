title: {fr: Feijoada angolaise, en: Angolan feijoada}
aliases: [feijoada de Luanda]
summary:
  fr: Haricots blancs, poulet, chouriço et chou avec une cuillerée d’huile de palme, pour les déjeuners de cour du samedi.
  en: White beans, chicken, chouriço and cabbage with a spoonful of palm oil, for Saturday lunches in the yard.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 70
festive: true
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Feijoada angolaise, en: Angolan feijoada}, alternatives: [ao-farinha-torrada, ao-funge]}
art: {vessel: clay, plating: beside, base: rice, sauce: beans orange, toppings: [sausage, drumstick, cabbage]}
ingredients:
  - 3 tin tinned_white_beans
  - 700 g chicken_thigh
  - 150 g chorizo
  - 350 g cabbage
  - 2 carrot
  - 1 onion | haché | chopped
  - 3 tomato | concassées | chopped
  - 2 tbsp palm_oil
  - 600 ml water
  - 360 g rice for_starch
  - salt
steps:
  - fr: Faites dorer le poulet en morceaux et le chorizo en rondelles 10 min dans l’huile de palme.
    en: Brown the chicken in pieces and the sliced chorizo in the palm oil for 10 min.
  - fr: Ajoutez l’oignon, les tomates, les carottes et l’eau, et cuisez 22 min.
    en: Add the onion, tomatoes, carrots and water, and cook for 22 min.
  - fr: Ajoutez le chou en carrés et les haricots égouttés, salez et laissez mijoter 22 min, jusqu’à ce que le jus du poulet soit clair.
    en: Add the cabbage in squares and the drained beans, season and simmer for 22 min, until the chicken juices run clear.
  - fr: Pendant ce temps, cuisez le riz 18 min à couvert dans deux fois son volume d’eau salée, et apportez les deux marmites à table.
    en: Meanwhile, cook the rice under a lid for 18 min in twice its volume of salted water, and bring both pots to the table.
    for_starch: true
