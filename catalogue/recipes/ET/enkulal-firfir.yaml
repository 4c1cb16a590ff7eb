title: {fr: Enkulal firfir, en: Enkulal firfir}
aliases: [inkulal firfir, enqulal tibs]
summary:
  fr: Œufs brouillés à la tomate et au piment vert, servis avec un petit pain dans les cafés d’Addis-Abeba.
  en: Eggs scrambled with tomato and green chilli, served with a roll in the cafés of Addis Ababa.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 15
frequency: everyday
keeps: 0
goes_with: [et-shai]
art: {vessel: skillet, plating: beside, base: baguette, sauce: minced yellow, toppings: [tomato, chilli green]}
ingredients:
  - 1 red_onion | haché | chopped
  - 1 tbsp niter_kibbeh
  - 2 tomato | en dés | diced
  - 2 green_chilli optional | épépinés, hachés | deseeded and chopped
  - 6 egg
  - 4 bread_roll
  - salt
steps:
  - fr: Faites grésiller l’oignon 3 min dans le niter kibbeh.
    en: Sizzle the onion in the niter kibbeh for 3 min.
  - fr: Ajoutez les tomates et les piments verts et laissez le jus s’évaporer 3 min à feu vif.
    en: Add the tomatoes and green chillies and cook off the juice over high heat for 3 min.
  - fr: Versez les œufs battus et salés, puis remuez 2 min pour obtenir de petits grains bien pris.
    en: Pour in the beaten, salted eggs and stir for 2 min into small, firm curds.
  - fr: Mangez dans la poêle, avec les petits pains en guise de cuillère.
    en: Eat from the pan, using the bread rolls as a spoon.
