title: {fr: Tajine de bœuf aux navets, en: Beef and turnip tagine}
aliases: [lham bel left, left mahfour, طاجين اللفت]
summary:
  fr: Bœuf aux petits navets légèrement amers, un tajine d’hiver que l’on aime à Fès et à Meknès.
  en: Beef with small, slightly bitter turnips, a winter tagine loved in Fez and Meknes.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 130
frequency: sometimes
keeps: 3
freezes: true
goes_with: [ma-salade-betteraves]
starch: {side: ma-pain-rond, dish: {fr: Tajine de bœuf aux navets, en: Beef and turnip tagine}, alternatives: [ma-khobz, dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: smooth gold, toppings: [potato cream, meat], finish: herbs}
ingredients:
  - 450 g beef | en morceaux | in pieces
  - 800 g turnip | petits, fendus | small, split
  - 1 onion | haché | chopped
  - 0.5 bunch fresh_coriander | hachée | chopped
  - 1.5 tsp ground_ginger
  - 0.5 tsp black_pepper
  - 1 pinch saffron
  - 3 tbsp olive_oil
  - 600 ml water
  - 300 g round_bread for_starch
  - salt
steps:
  - fr: Faites revenir le bœuf et l’oignon 10 min dans l’huile, poivrez, salez et ajoutez le gingembre et le safran.
    en: Fry the beef and onion in the oil for 10 min, then add the pepper, salt, ginger and saffron.
  - fr: Ajoutez l’eau, couvrez et laissez mijoter 1 h 15 à feu doux.
    en: Add the water, cover and simmer over low heat for 1 h 15.
  - fr: Pendant ce temps, blanchissez les navets 5 min pour ôter leur âcreté.
    en: Meanwhile, blanch the turnips for 5 min to take off their harshness.
  - fr: Mettez-les dans la sauce avec la coriandre et cuisez 30 min, jusqu’à ce qu’ils soient jaunes et translucides.
    en: Put them in the sauce with the coriander and cook for 30 min, until yellow and translucent.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
