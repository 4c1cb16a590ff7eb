title: {fr: Bangasup, en: Bangasup}
aliases: [sopa de banga]
summary:
  fr: Soupe de noix de palme, ici au poulet et à la malanga, pour les repas de famille.
  en: Palm nut soup, made here with chicken and malanga, for family meals.
type: soup
meals: [lunch, dinner]
servings: 6
minutes: 85
festive: true
frequency: sometimes
keeps: 3
art: {vessel: pot, plating: pool, sauce: smooth orange red, toppings: [drumstick, cassava cream], finish: herbs}
ingredients:
  - 1.2 kg chicken | en morceaux | in pieces
  - 380 g palm_nut_pulp
  - 1.3 kg cocoyam
  - 30 g dried_shrimp
  - 1 onion | haché | chopped
  - 1 scotch_bonnet optional
  - 8 sprig scent_leaf
  - 1.5 l water
  - salt
steps:
  - fr: Mettez le poulet dans l’eau froide avec l’oignon, les crevettes séchées et du sel, et faites cuire 20 min en écumant.
    en: Start the chicken in the cold water with the onion, dried shrimp and salt, and cook for 20 min, skimming.
  - fr: Dissolvez-y la pulpe de noix de palme, ajoutez le piment et laissez bouillir 15 min.
    en: Dissolve the palm nut pulp in it, add the Scotch bonnet and boil for 15 min.
  - fr: Ajoutez le macabo pelé en gros quartiers. Cuisez 35 min, jusqu’à ce qu’il soit fondant et que le jus du poulet soit clair.
    en: Add the peeled cocoyam in large wedges. Cook for 35 min, until it is soft and the chicken juices run clear.
  - fr: Effeuillez le basilic dans la soupe avant de la porter à table.
    en: Strip the scent leaf into the soup before carrying it to the table.
