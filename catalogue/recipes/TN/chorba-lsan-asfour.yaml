title: {fr: Chorba langues d’oiseau, en: Tunisian orzo soup}
aliases: [chorba lsan asfour, شربة لسان عصفور]
summary:
  fr: Soupe rouge au poulet, au céleri et aux petites pâtes, servie avant la brik pendant le ramadan.
  en: A red soup of chicken, celery and tiny pasta, served before the brik in Ramadan.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
occasions: [iftar]
keeps: 2
goes_with: [tn-brik-oeuf, tn-slata-mechouia, ma-dattes-lait]
starch: {side: dz-baguette, dish: {fr: Chorba langues d’oiseau, en: Tunisian orzo soup}, alternatives: [ma-pain-rond]}
art: {vessel: bowl, plating: pool, sauce: beans red, toppings: [lime yellow], finish: herbs}
ingredients:
  - 350 g chicken_breast | en morceaux | in pieces
  - 140 g orzo
  - 1 onion | haché | chopped
  - 4 sprig celery | avec les feuilles, ciselé | with leaves, shredded
  - 3 tbsp tomato_paste
  - 2 tsp tabil
  - 1 tsp paprika
  - 3 tbsp olive_oil
  - 1.6 l water
  - 1 lemon
  - 200 g baguette for_starch
  - salt
steps:
  - fr: Faites revenir le poulet 5 min dans l’huile avec l’oignon, le céleri et le tabil.
    en: Turn the chicken in the oil for 5 min with the onion, celery and tabil.
  - fr: Incorporez le concentré de tomate et le paprika, remuez 3 min, puis ajoutez l’eau et du sel. Laissez bouillir 18 min, jusqu’à ce que la viande soit cuite à cœur.
    en: Stir in the tomato purée and paprika for 3 min, then add the water and salt. Boil for 18 min, until the meat is cooked through.
  - fr: Versez les langues d’oiseau et cuisez 10 min en raclant le fond.
    en: Pour in the orzo and cook for 10 min, scraping the bottom.
  - fr: Pressez le citron dans les bols.
    en: Squeeze the lemon into the bowls.
  - fr: Servez avec la baguette.
    en: Serve with the baguette.
    for_starch: true
