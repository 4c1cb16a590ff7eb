title: {fr: Churrasco de poulet, en: Chicken churrasco}
aliases: [frango de churrasco]
summary:
  fr: Poulet à l’ail et au citron grillé dans la cour le week-end, arrosé de sa sauce au jindungo.
  en: Garlic and lemon chicken grilled in the yard at the weekend and doused with jindungo sauce.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: sometimes
keeps: 3
starch: {side: ci-riz-blanc, dish: {fr: Churrasco de poulet, en: Chicken churrasco}, alternatives: [ao-funge, cm-baton-de-manioc]}
art: {vessel: enamel, plating: beside, base: rice, toppings: [drumstick, lime yellow, chilli]}
ingredients:
  - 1.2 kg chicken | en quarts | quartered
  - 6 clove garlic
  - 2 tsp paprika
  - 1.5 tsp salt
  - 2 lemon
  - 4 tbsp vegetable_oil
  - 1 onion | haché fin | finely chopped
  - 2 bird_chilli optional | jindungo | jindungo
  - 300 g rice for_starch
steps:
  - fr: Pilez l’ail avec le sel et le paprika, puis ajoutez l’huile et le jus des citrons. Mettez-en un tiers dans un bol propre, avec l’oignon et les piments hachés.
    en: Pound the garlic with the salt and paprika, then add the oil and lemon juice. Put a third in a clean bowl, with the onion and chopped chillies.
  - fr: Entaillez le poulet, enduisez-le du reste et laissez-le 30 min au frais.
    en: Slash the chicken, coat it with the rest and leave for 30 min in the fridge.
  - fr: Grillez-le 40 min sur des braises modérées en le retournant souvent, jusqu’à ce que le jus de la cuisse soit clair. Arrosez-le de la sauce du bol.
    en: Grill over moderate coals for 40 min, turning often, until the thigh juices are clear. Douse it with the sauce from the bowl.
  - fr: Pendant ce temps, cuisez le riz 18 min à couvert dans deux fois son volume d’eau salée, pour le servir à côté.
    en: Meanwhile, cook the rice, covered, for 18 min in twice its volume of salted water, to serve alongside.
    for_starch: true
