title: {fr: Agatogo, en: Agatogo}
aliases: [igitoki, agatogo k’ibitoki]
summary:
  fr: Bananes vertes en ragoût avec des feuilles et un peu d’arachide, la version sans viande de ce plat de tous les jours.
  en: Green bananas stewed with leaves and a little peanut, the meatless version of this everyday dish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 2
art: {vessel: pot, plating: pool, sauce: chunky gold, toppings: [whole_plantain yellow, leaves, tomato]}
ingredients:
  - 10 green_banana
  - 200 g amaranth_leaves
  - 3 tomato | concassées | chopped
  - 1 leek | émincé | sliced
  - 2 sprig celery
  - 50 g peanut_flour
  - 2 tbsp vegetable_oil
  - 700 ml water
  - salt
steps:
  - fr: Épluchez les bananes vertes au couteau sous un filet d’eau, car leur sève tache.
    en: Peel the green bananas with a knife under running water, as their sap stains.
  - fr: Faites suer le poireau, le céleri et les tomates 6 min dans l’huile. Ajoutez les bananes, l’eau et du sel, et cuisez 20 min à couvert.
    en: Sweat the leek, celery and tomatoes in the oil for 6 min. Add the bananas, water and salt, and cook covered for 20 min.
  - fr: Répandez dessus l’amarante hachée et la poudre d’arachide, et cuisez encore 12 min.
    en: Scatter the chopped amaranth and ground peanuts on top and cook for 12 min more.
  - fr: Mélangez une seule fois, pour garder des morceaux dans la sauce épaisse.
    en: Stir just once, to keep some pieces in the thick sauce.
