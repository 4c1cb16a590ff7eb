title: {fr: Sauce du pêcheur, en: Fisherman soup}
aliases: [Rivers native soup]
summary:
  fr: Poisson, crabes et crevettes du jour dans un bouillon rouge, le festin des criques de Port Harcourt.
  en: The day’s fish, crab and prawns in a red broth, the feast of the Port Harcourt creeks.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
festive: true
art: {vessel: pot, plating: pool, sauce: smooth orange red, toppings: [crab, prawn, fish_steak, leaves]}
ingredients:
  - 600 g red_snapper | en darnes | in steaks
  - 400 g crab | nettoyés et fendus | cleaned and split
  - 250 g prawns
  - 1 onion
  - 2 scotch_bonnet
  - 3 tbsp palm_oil
  - 6 uziza_leaves
  - 800 ml water | pour la sauce | for the soup
  - 340 g gari
  - salt
steps:
  - fr: Ébouillantez le gari à hauteur et travaillez-le en eba. Prélevez-en un dixième pour lier la sauce et couvrez le reste.
    en: Pour boiling water level with the gari and work it into eba. Set a tenth aside to thicken the soup and cover the rest.
  - fr: Faites bouillir l’eau mesurée 10 min avec l’huile de palme, les crabes, l’oignon et les piments pilés et du sel.
    en: Boil the measured water for 10 min with the palm oil, crab, pounded onion and Scotch bonnets and salt.
  - fr: Émiettez-y l’eba prélevé, ajoutez le vivaneau et laissez frémir 10 min.
    en: Crumble in the reserved eba, add the red snapper and simmer for 10 min.
  - fr: Terminez par les crevettes et les feuilles d’uziza émincées, 4 min. Servez brûlant avec l’eba.
    en: Finish with the prawns and sliced uziza leaves for 4 min. Serve very hot with the eba.
