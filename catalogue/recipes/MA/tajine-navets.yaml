title: {fr: Tajine de bœuf aux navets, en: Beef and turnip tagine}
aliases: [lham bel left, left mahfour]
summary:
  fr: Bœuf aux petits navets légèrement amers, un tajine d’hiver que l’on aime à Fès et à Meknès.
  en: Beef with small, slightly bitter turnips, a winter tagine loved in Fez and Meknes.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 130
art: {vessel: tagine, plating: pool, sauce: smooth gold, toppings: [roots cream, meat], finish: herbs}
ingredients:
  - 450 g beef | en morceaux | in pieces
  - 800 g turnip | petits, fendus | small, split
  - 1 onion | haché | chopped
  - 0.5 bunch fresh_coriander | hachée | chopped
  - 1.5 tsp ground_ginger
  - 0.5 tsp black_pepper
  - 1 pinch saffron
  - 2 tbsp olive_oil
  - 600 ml water
  - 300 g round_bread
  - salt
steps:
  - fr: Faites revenir le bœuf et l’oignon 10 min dans l’huile, poivrez, salez et ajoutez le gingembre et le safran.
    en: Fry the beef and onion in the oil for 10 min, then add the pepper, salt, ginger and saffron.
  - fr: Mouillez de l’eau et laissez cuire 1 h 15, couvercle fermé.
    en: Moisten with the water and cook for 1 h 15 with the lid shut.
  - fr: Pendant ce temps, blanchissez les navets 5 min pour ôter leur âcreté.
    en: Meanwhile, blanch the turnips for 5 min to take off their harshness.
  - fr: Mettez-les dans la sauce avec la coriandre et cuisez 30 min, jusqu’à ce qu’ils soient jaunes et translucides. Accompagnez du pain.
    en: Put them in the sauce with the coriander and cook for 30 min, until yellow and translucent. Accompany with the bread.
