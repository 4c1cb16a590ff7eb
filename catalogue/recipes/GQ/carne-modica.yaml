title: {fr: Ragoût de viande à la modica, en: Guiso de carne con modica}
summary:
  fr: De la viande fumée mijotée avec de petites aubergines dans le « chocolat », le plat de l’intérieur du pays.
  en: Smoked meat stewed with garden eggs in the sauce known as “chocolate”, the dish of the interior.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
frequency: sometimes
keeps: 3
freezes: true
starch: {side: cm-macabo-bouilli, dish: {fr: Ragoût de viande à la modica, en: Guiso de carne con modica}, alternatives: [cm-baton-de-manioc, cm-plantains-verts-bouillis, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: tubers cream, sauce: smooth dark_brown, toppings: [meat, aubergine]}
ingredients:
  - 380 g smoked_beef | en morceaux | in pieces
  - 60 g ogbono | moulu | ground
  - 4 african_aubergine
  - 1 onion
  - 2 clove garlic
  - 1 scotch_bonnet optional
  - 1.1 l water
  - 1.1 kg cocoyam for_starch
  - salt
steps:
  - fr: Lavez le bœuf fumé à l’eau très chaude, puis laissez-le frémir 55 min à couvert dans l’eau mesurée, avec l’oignon et l’ail hachés.
    en: Wash the smoked beef in very hot water, then let it simmer under a lid for 55 min in the measured water, with the chopped onion and garlic.
  - fr: Pendant ce temps, pelez le macabo avec des gants et faites-le bouillir 30 min, jusqu’à ce qu’il soit tendre au centre. Égouttez-le pour servir.
    en: Meanwhile, peel the cocoyam in gloves and boil it for 30 min, until tender at the centre. Drain it to serve.
    for_starch: true
  - fr: Torréfiez l’ogbono 5 min dans une petite poêle, jusqu’à ce qu’il soit brun foncé, et délayez-le avec du jus de la viande.
    en: Toast the ogbono for 5 min in a small pan, until deep brown, and thin it with some liquid from the meat.
  - fr: Versez-le dans la marmite avec les aubergines en quartiers et le piment entier. Cuisez 20 min à feu doux et salez en dernier.
    en: Pour it into the pot with the quartered aubergines and whole Scotch bonnet. Cook for 20 min on low and add salt last.
