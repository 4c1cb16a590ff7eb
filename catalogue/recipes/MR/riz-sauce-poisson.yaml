title: {fr: Riz sauce poisson, en: Rice with fish stew}
aliases: [tiébou sauce]
summary:
  fr: Du riz blanc et une sauce de poisson aux légumes, l’autre déjeuner de Nouakchott avec le riz au poisson.
  en: White rice with a fish and vegetable sauce, Nouakchott’s other lunch besides one-pot rice and fish.
type: main
meals: [lunch]
servings: 4
minutes: 55
frequency: everyday
keeps: 2
goes_with: [sn-bissap]
starch: {side: sn-riz-blanc, dish: {fr: Sauce de poisson aux légumes, en: Fish and vegetable sauce}, alternatives: [sn-pain, sn-thiere-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: chunky red, toppings: [fish_steak, carrot, aubergine]}
ingredients:
  - 700 g mullet | en darnes | in steaks
  - 4 tbsp vegetable_oil
  - 3 onion | hachés | chopped
  - 3 clove garlic | pilé | pounded
  - 3 tbsp tomato_paste
  - 0.5 tsp black_pepper
  - 2 carrot | en rondelles | sliced
  - 1 aubergine | en cubes | cubed
  - 600 ml water | pour la sauce | for the sauce
  - 500 g broken_rice for_starch
  - salt
steps:
  - fr: Salez le mulet et saisissez-le 2 min par face dans l’huile. Retirez-le et faites revenir les oignons, l’ail et le concentré de tomate 7 min.
    en: Salt the mullet and sear it in the oil for 2 min a side. Take it out and fry the onions, garlic and tomato purée for 7 min.
  - fr: Ajoutez les carottes, l’aubergine, le poivre, du sel et l’eau, et laissez cuire 20 min à couvert.
    en: Add the carrots, aubergine, pepper, salt and water, and cook, covered, for 20 min.
  - fr: Pendant ce temps, faites cuire le riz brisé 18 min sur feu doux, bien couvert, avec une fois et demie son volume d’eau salée.
    en: Meanwhile, cook the broken rice over low heat for 18 min, well covered, with one and a half times its volume of salted water.
    for_starch: true
  - fr: Remettez les darnes dans la sauce 8 min, jusqu’à ce que l’arête se décolle.
    en: Put the steaks back in the sauce for 8 min, until the bone lifts away.
