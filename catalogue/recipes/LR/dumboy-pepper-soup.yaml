title: {fr: Dumboy et pepper soup, en: Dumboy and pepper soup}
aliases: [dumboy]
summary:
  fr: Manioc pilé très élastique, avalé sans mâcher avec un bouillon de chèvre brûlant, du sésame et du gombo.
  en: Very elastic pounded cassava, swallowed unchewed with a searing goat broth, benne seed and okra.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 100
festive: true
frequency: sometimes
keeps: 3
freezes: true
starch: {side: lr-dumboy, dish: {fr: Pepper soup libérienne, en: Liberian pepper soup}, alternatives: [sl-foofoo, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: ball white, sauce: clear caramel, toppings: [chop, okra, chilli], finish: sesame}
ingredients:
  - 1.1 kg cassava for_starch
  - 650 g goat | en morceaux | in pieces
  - 100 g smoked_fish | sans arêtes | boned
  - 1 onion | haché | chopped
  - 2 scotch_bonnet
  - 6 okra
  - 4 tbsp sesame_seeds
  - 1.6 l water
  - salt
steps:
  - fr: Laissez frémir la chèvre, l’oignon et le poisson fumé 1 h 15 dans l’eau salée. Ajoutez gombos et piments vers la fin.
    en: Simmer the goat, onion and smoked fish in the salted water for 1 h 15. Add the okra and Scotch bonnets towards the end.
  - fr: Pendant ce temps, pelez le manioc, fendez-le pour ôter la fibre du milieu, faites-le bouillir 30 min, jetez l’eau et laissez-le tiédir.
    en: Meanwhile, peel the cassava, split it to remove the core, boil for 30 min, discard the water and let it cool a little.
    for_starch: true
  - fr: Pilez-le 15 min avec un pilon mouillé, jusqu’à ce qu’il soit luisant et collant. Mettez une boule de ce dumboy dans chaque bol.
    en: Pound it with a wet pestle for 15 min, until shiny and gluey. Put a ball of this dumboy in each bowl.
    for_starch: true
  - fr: Grillez et écrasez le sésame ; écrasez aussi, chacun à part, les gombos et les piments. Servez le bouillon avec ces trois condiments.
    en: Parch and grind the sesame; mash the okra and the chillies too, each on its own. Serve the broth with these three relishes.
