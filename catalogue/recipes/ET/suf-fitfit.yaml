title: {fr: Suf fitfit, en: Suf fitfit}
aliases: [yesuf fitfit]
summary:
  fr: Injera trempée dans un lait frais de graines de tournesol, spécialité du grand carême.
  en: Injera steeped in a cool milk of sunflower seeds, a speciality of the long Lenten fast.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: sometimes
keeps: 0
art: {vessel: clay, plating: pool, sauce: chunky cream, toppings: [chilli green, tomato, onion purple]}
ingredients:
  - 110 g sunflower_seeds | décortiquées | hulled
  - 600 ml water | froide | cold
  - 1 red_onion
  - 2 green_chilli optional
  - 1 tomato
  - 4 injera
  - salt
steps:
  - fr: Couvrez les graines de tournesol d’eau, faites-les bouillir 10 min, puis rafraîchissez-les.
    en: Cover the sunflower seeds with water, boil for 10 min, then cool them under the tap.
  - fr: Mixez-les 2 min avec l’eau froide et passez au tamis en pressant ; le liquide est blanc et onctueux.
    en: Blend them with the cold water for 2 min and press through a sieve; the liquid will be white and silky.
  - fr: Salez et ajoutez l’oignon, les piments verts et la tomate hachés très fin.
    en: Season and add the onion, green chillies and tomato, all very finely chopped.
  - fr: Plongez-y les injeras déchirées, attendez 5 min et servez frais.
    en: Drop in the torn injera, wait 5 min and serve cool.
