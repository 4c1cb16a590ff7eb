title: {fr: Nems d’Abidjan, en: Abidjan nems}
summary:
  fr: Rouleaux frits au bœuf et aux vermicelles, hérités des familles vietnamiennes et présents à toutes les réceptions.
  en: Fried beef and noodle rolls, inherited from Vietnamese families and found at every reception.
type: starter
servings: 6
minutes: 75
frequency: sometimes
occasions: [ceremony]
keeps: 1
freezes: true
art: {vessel: plate, plating: pile, toppings: [roll gold, leaves light_green, mint]}
ingredients:
  - 18 rice_paper
  - 300 g minced_beef
  - 60 g rice_vermicelli
  - 10 g dried_mushrooms
  - 1 carrot | râpée | grated
  - 1 onion | haché | chopped
  - 1 egg
  - 1 tbsp soy_sauce
  - 600 ml vegetable_oil for_frying
  - 0.5 lettuce
  - 6 sprig mint
steps:
  - fr: Faites tremper les champignons et les vermicelles 10 min dans de l’eau bouillante, puis hachez-les.
    en: Soak the mushrooms and vermicelli in boiling water for 10 min, then chop them.
  - fr: Cuisez le bœuf haché 8 min à la poêle avec l’oignon, la carotte et les champignons. Laissez tiédir et ajoutez vermicelles, sauce soja et œuf battu.
    en: Cook the minced beef in a pan for 8 min with the onion, carrot and mushrooms. Cool a little and add the vermicelli, soy sauce and beaten egg.
  - fr: Humectez les galettes de riz une à une et roulez-y la farce bien serré, côtés rabattus.
    en: Dampen the rice paper a sheet at a time and roll the filling up tightly, sides tucked in.
  - fr: Faites frire dans l’huile à 175 °C, 5 min par fournée, en espaçant les rouleaux pour qu’ils ne collent pas. Égouttez. Mangez chaque rouleau dans une feuille de laitue avec de la menthe.
    en: Fry in the oil at 175 °C for 5 min per batch, keeping the rolls apart so that they do not stick. Drain. Eat each roll in a lettuce leaf with mint.
