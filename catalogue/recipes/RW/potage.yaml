title: {fr: Potage de légumes, en: Vegetable soup}
aliases: [isupu y’imboga]
summary:
  fr: Courge, pommes de terre et poireaux passés en soupe, le souper léger des soirées fraîches, avec du pain.
  en: Pumpkin, potatoes and leeks blended into soup, a light supper for cool evenings, with bread.
type: soup
meals: [dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 3
freezes: true
starch: {side: et-dabo, dish: {fr: Potage de légumes, en: Vegetable soup}, alternatives: [za-sliced-bread]}
art: {vessel: bowl, plating: pool, sauce: smooth gold, toppings: [bread_slice], finish: herbs}
ingredients:
  - 2 leek | émincés | sliced
  - 20 g margarine
  - 500 g pumpkin | pelé, en cubes | peeled and cubed
  - 3 potato | pelées, en cubes | peeled and cubed
  - 2 carrot | en rondelles | sliced
  - 3 sprig celery
  - 1.2 l water
  - 4 bread_roll for_starch
  - salt
steps:
  - fr: Laissez les poireaux s’attendrir 5 min dans la margarine, sans les colorer.
    en: Let the leeks soften in the margarine for 5 min, without colouring.
  - fr: Ajoutez le potiron, les pommes de terre, les carottes, le céleri, l’eau et du sel, et faites bouillir 25 min à couvert.
    en: Add the pumpkin, potatoes, carrots, celery, water and salt, and boil with a lid on for 25 min.
  - fr: Passez au moulin ou au mixeur et allongez d’eau chaude si c’est trop épais.
    en: Put through a mill or blender and thin with hot water if too thick.
  - fr: Servez avec les petits pains.
    en: Serve with the bread rolls.
    for_starch: true
