title: {fr: Mafé tiga, en: Mafe tiga}
aliases: [maafe tiga, sauce arachide guinéenne]
summary:
  fr: Sauce d’arachide peule, lisse et assez liquide, où le poulet cuit sans être rissolé, pour le riz de midi.
  en: The smooth, fairly thin Fula peanut sauce, in which chicken cooks without browning, for midday rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: everyday
keeps: 3
freezes: true
goes_with: [gn-puree-de-piment]
starch: {side: gn-riz-etuve, dish: {fr: Mafé tiga, en: Mafe tiga}, alternatives: [gn-fonio-nature, gn-tori-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth orange red, toppings: [drumstick tan, chilli]}
ingredients:
  - 130 g peanut_paste
  - 1.2 l water | pour la sauce | for the sauce
  - 800 g chicken | en morceaux | in pieces
  - 3 tomato
  - 1 onion
  - 3 spring_onion
  - 1 scotch_bonnet optional
  - 1 stock_cube
  - 400 g parboiled_rice for_starch
  - salt for_starch | pour le riz | for the rice
steps:
  - fr: Délayez la pâte d’arachide dans l’eau et portez à ébullition. Plongez-y le poulet, le cube et les tomates entières, et laissez cuire 20 min à feu moyen.
    en: Dissolve the peanut paste in the water and bring to the boil. Put in the chicken, stock cube and whole tomatoes, and cook over medium heat for 20 min.
  - fr: Repêchez les tomates, pelez-les et pilez-les avec l’oignon et les oignons verts. Reversez avec le piment entier.
    en: Retrieve the tomatoes, skin them and pound with the onion and spring onions. Return to the pot with the whole Scotch bonnet.
  - fr: Laissez mijoter 45 min à découvert et à feu doux, en raclant souvent le fond, jusqu’à ce que l’écume cède la place à l’huile et que le jus du poulet soit clair.
    en: Simmer uncovered on low heat for 45 min, scraping the bottom often, until the foam gives way to oil and the chicken juices run clear.
  - fr: Pendant ce temps, couvrez le riz de deux fois son volume d’eau salée et cuisez-le 22 min à feu doux, sous un couvercle. Servez la sauce dans un bol à part.
    en: Meanwhile, cover the rice with twice its volume of salted water and cook under a lid on low heat for 22 min. Serve the sauce in its own bowl.
    for_starch: true
