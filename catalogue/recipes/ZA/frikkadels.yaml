title: {fr: Frikkadels, en: Frikkadels}
aliases: [frikkadelle]
summary:
  fr: Grosses boulettes à la coriandre et à la muscade, cuites au four et servies avec de la purée le soir.
  en: Big coriander and nutmeg meatballs, baked and served with mash for supper.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
art: {vessel: plate, plating: beside, base: mash, toppings: [meatball, peas]}
ingredients:
  - 500 g minced_beef
  - 2 slice sliced_bread
  - 180 ml milk
  - 1 egg
  - 1 onion | râpé | grated
  - 2 tsp ground_coriander
  - 0.25 tsp nutmeg
  - 1 tbsp worcestershire_sauce
  - 900 g potato
  - 200 g peas
  - salt
steps:
  - fr: Défaites le pain de mie dans le tiers du lait. Mêlez-y d’une main légère le bœuf haché, l’œuf, l’oignon, la coriandre, la muscade, la sauce Worcestershire et du sel.
    en: Break the bread up in a third of the milk. With a light hand mix in the minced beef, egg, onion, coriander, nutmeg, Worcestershire sauce and salt.
  - fr: Formez des boules de la taille d’un œuf et rangez-les dans un plat avec un fond d’eau. Cuisez 30 min au four préchauffé à 190 °C, en les arrosant, jusqu’à ce qu’elles soient brunes et cuites à cœur.
    en: Shape egg-sized balls and set them in a dish with a splash of water. Bake in a preheated oven at 190 °C for 30 min, basting, until brown and cooked through.
  - fr: Pendant ce temps, faites bouillir les pommes de terre 20 min et les petits pois 4 min. Réduisez les premières en purée avec le reste du lait.
    en: Meanwhile, boil the potatoes for 20 min and the peas for 4 min. Mash the potatoes with the remaining milk.
  - fr: Servez en versant le jus du plat sur la purée.
    en: Serve with the pan juices poured over the mash.
