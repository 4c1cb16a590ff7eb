title: {fr: Mbattan, en: Mbattan}
aliases: [batata mubattana, mubatan, مبطن]
summary:
  fr: Tranches de pomme de terre ouvertes en portefeuille, farcies de viande aux herbes et frites pour les fêtes.
  en: Potato slices opened like a wallet, stuffed with herby mince and fried for celebrations.
type: starter
servings: 6
minutes: 100
festive: true
frequency: sometimes
occasions: [iftar, ceremony]
keeps: 1
art: {vessel: plate, plating: pile, toppings: [turnover gold, lime yellow], finish: herbs}
ingredients:
  - 900 g potato | grosses | large
  - 350 g minced_beef
  - 2 bunch parsley | haché | chopped
  - 4 spring_onion | hachés | chopped
  - 2 tsp baharat | à défaut de hararat libyen | standing in for Libyan hararat
  - 3 egg
  - 40 g breadcrumbs
  - 50 g wheat_flour
  - 1 tbsp tomato_paste
  - 750 ml vegetable_oil for_frying
  - 0.75 tsp salt | pour la farce | for the filling
steps:
  - fr: Coupez les pommes de terre en tranches épaisses d’un doigt et fendez chacune sans aller au bout. Laissez-les s’assouplir 20 min dans de l’eau salée.
    en: Cut the potatoes into finger-thick slices and split each without going right through. Let them soften in salted water for 20 min.
  - fr: Mélangez bœuf haché, persil, oignons nouveaux, baharat, chapelure, sel et un tiers des œufs. Essuyez les tranches, garnissez-les de cette farce et lissez le bord.
    en: Mix the minced beef, parsley, spring onions, baharat, breadcrumbs, salt and a third of the eggs. Pat the slices dry, pack them with this filling and smooth the edge.
  - fr: Passez dans la farine, puis dans le reste des œufs battus avec le concentré de tomate. Faites frire 8 min par fournée dans l’huile à 165 °C. Égouttez bien.
    en: Dip in the flour, then in the remaining eggs beaten with the tomato purée. Fry in the oil at 165 °C for 8 min per batch. Drain well.
  - fr: Finissez 12 min au four préchauffé à 180 °C, à couvert, pour cuire le cœur.
    en: Finish, covered, in a preheated oven at 180 °C for 12 min to cook the centres.
