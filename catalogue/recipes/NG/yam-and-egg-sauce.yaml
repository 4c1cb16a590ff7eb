title: {fr: Igname et sauce aux œufs, en: Yam and egg sauce}
aliases: [egg stew, yam and egg]
summary:
  fr: Tranches d’igname bouillie et œufs brouillés à la tomate, le matin du dimanche ou un soir pressé.
  en: Boiled yam with eggs scrambled into peppery tomato, for Sunday morning or a hurried evening.
type: breakfast
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
occasions: [suhoor, iftar]
keeps: 0
starch: {side: ng-boiled-yam, dish: {fr: Sauce aux œufs, en: Egg sauce}, alternatives: [ng-dodo, cm-plantains-bouillis, za-sliced-bread]}
art: {vessel: clay, plating: beside, base: tubers white, sauce: minced gold, toppings: [tomato, pepper green]}
ingredients:
  - 1 kg yam for_starch
  - 6 egg
  - 4 tomato | en dés | diced
  - 1 onion | émincé | sliced
  - 0.5 green_pepper | en dés | diced
  - 0.5 scotch_bonnet optional | haché | chopped
  - 3 tbsp vegetable_oil
  - 0.5 tsp thyme
  - salt
steps:
  - fr: Faites fondre l’oignon, les tomates, le piment et le thym 8 min dans l’huile à feu moyen.
    en: Soften the onion, tomatoes, Scotch bonnet and thyme in the oil over medium heat for 8 min.
  - fr: Pendant ce temps, coupez l’igname en rondelles épaisses d’un doigt, pelez-les et faites-les bouillir 20 min à l’eau salée ; une fourchette doit y entrer sans effort. Égouttez.
    en: Meanwhile, cut the yam into finger-thick rounds, peel them and boil in salted water for 20 min; a fork should slide in easily. Drain.
    for_starch: true
  - fr: Ajoutez le poivron, versez les œufs battus et salés et laissez prendre 2 min sans y toucher.
    en: Add the green pepper, pour in the beaten, salted eggs and leave untouched to set for 2 min.
  - fr: Retournez-les en gros plis 1 min et servez aussitôt.
    en: Turn them in large folds for 1 min and serve at once.
