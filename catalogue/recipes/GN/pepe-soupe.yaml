title: {fr: Pépé soupe de poisson, en: Guinean fish pepper soup}
summary:
  fr: Bouillon de poisson très pimenté au citron vert et au basilic, pris le soir avec du pain pendant les pluies.
  en: A very hot fish broth with lime and basil, eaten with bread on rainy-season evenings.
type: soup
meals: [dinner]
servings: 4
minutes: 35
frequency: sometimes
occasions: [iftar]
keeps: 2
freezes: true
starch: {side: sn-pain, dish: {fr: Pépé soupe de poisson, en: Guinean fish pepper soup}, alternatives: [gn-riz-etuve]}
art: {vessel: bowl, plating: pool, sauce: clear orange, toppings: [fish, chilli, lime], finish: herbs}
ingredients:
  - 900 g red_snapper | écaillé, en tronçons | scaled, in thick pieces
  - 1 onion
  - 2 tomato
  - 20 g ginger
  - 1 scotch_bonnet
  - 1 tsp black_pepper
  - 1.1 l water
  - 4 sprig basil
  - 2 lime
  - 1.5 baguette for_starch
  - salt
steps:
  - fr: Broyez l’oignon, les tomates, le gingembre, le piment et le poivre, et faites bouillir cette purée 10 min dans l’eau salée.
    en: Grind the onion, tomatoes, ginger, Scotch bonnet and black pepper, and boil this purée in the salted water for 10 min.
  - fr: Baissez le feu, immergez le vivaneau et laissez frémir 10 min, jusqu’à ce que l’arête se détache.
    en: Lower the heat, submerge the snapper and simmer for 10 min, until the bone pulls free.
  - fr: Éteignez, puis ajoutez le basilic et le jus des citrons verts.
    en: Turn off the heat, then add the basil and lime juice.
  - fr: Servez avec la baguette pour calmer le feu.
    en: Serve with the baguette to tame the fire.
    for_starch: true
