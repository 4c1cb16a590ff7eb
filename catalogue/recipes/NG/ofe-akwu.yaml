title: {fr: Ofe akwu, en: Ofe akwu}
aliases: [banga stew]
summary:
  fr: Ragoût igbo de bœuf à la noix de palme et au basilic africain, versé sur le riz blanc du dimanche.
  en: Igbo beef and palm fruit stew fragrant with scent leaf, ladled over Sunday’s white rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: regional
keeps: 3
freezes: true
goes_with: [ng-dodo]
starch: {side: ng-white-rice, dish: {fr: Ofe akwu, en: Ofe akwu}, alternatives: [ng-boiled-yam, cm-plantains-bouillis]}
art: {vessel: bowl, plating: beside, base: rice, sauce: smooth orange red, toppings: [meat, leaves]}
ingredients:
  - 500 g beef | en morceaux | in pieces
  - 350 g palm_nut_pulp
  - 2 onion | hachés | chopped
  - 1 scotch_bonnet optional | pilé | pounded
  - 2 tbsp ground_crayfish
  - 1 tsp ogiri
  - 1 bunch scent_leaf
  - 340 g rice for_starch
  - salt
steps:
  - fr: Attendrissez le bœuf 50 min à feu doux avec la moitié des oignons, du sel et de l’eau pour le couvrir.
    en: Simmer the beef over low heat for 50 min with half the onions, salt and enough water to cover it.
  - fr: Délayez la pulpe de noix de palme dans ce bouillon. Ajoutez le reste des oignons, le piment, l’ogiri et la poudre de crevettes.
    en: Stir the palm nut pulp into this broth. Add the remaining onions, Scotch bonnet, ogiri and ground crayfish.
  - fr: Faites bouillir 25 min sans couvercle, jusqu’à ce qu’un voile rouge couvre une sauce nappante.
    en: Boil without a lid for 25 min, until a red film covers a sauce that coats the spoon.
  - fr: Pendant ce temps, cuisez le riz 15 min à couvert dans une fois et demie son volume d’eau salée.
    en: Meanwhile, cook the rice for 15 min, covered, in one and a half times its volume of salted water.
    for_starch: true
  - fr: Déchirez le basilic africain dans le ragoût et laissez-le infuser 2 min.
    en: Tear the scent leaf into the stew and let it infuse for 2 min.
