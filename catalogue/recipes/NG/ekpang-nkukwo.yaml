title: {fr: Ekpang nkukwo, en: Ekpang nkukwo}
summary:
  fr: Petits rouleaux de macabo râpé dans leurs feuilles, mijotés aux fruits de mer pour les cérémonies efik.
  en: Little rolls of grated cocoyam in leaves, simmered with seafood for Efik ceremonies.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 140
festive: true
frequency: regional
occasions: [ceremony]
keeps: 2
art: {vessel: pot, plating: pool, sauce: chunky orange red, toppings: [roll dark_green, prawn, smoked_fish]}
ingredients:
  - 1 kg cocoyam
  - 500 g water_yam
  - 300 g taro_leaves | jeunes | young
  - 250 g smoked_fish | sans arêtes | boned
  - 250 g prawns | décortiquées | peeled
  - 4 tbsp ground_crayfish
  - 1 onion | haché | chopped
  - 2 scotch_bonnet optional | pilés | pounded
  - 120 ml palm_oil
  - 0.5 bunch scent_leaf
  - 1 l water | bouillante | boiling
  - 1.5 tsp salt
steps:
  - fr: Avec des gants, pelez le macabo et l’igname ailée et râpez-les en pâte fine. Salez.
    en: Wearing gloves, peel the cocoyam and water yam and grate them to a fine paste. Season.
  - fr: Graissez une marmite épaisse d’un tiers de l’huile de palme. Roulez de petits boudins de pâte dans des bandes de feuilles de taro et rangez-les en cercles.
    en: Grease a heavy pot with a third of the palm oil. Roll fingers of paste in strips of taro leaves and arrange them in circles.
  - fr: Couvrez du poisson fumé, de l’oignon, des piments et de la poudre de crevettes. Versez l’eau le long du bord et cuisez 25 min à couvert, sans remuer.
    en: Top with the smoked fish, onion, Scotch bonnets and ground crayfish. Pour the water down the side and cook, covered, for 25 min without stirring.
  - fr: Ajoutez le reste d’huile, retournez délicatement et poursuivez 20 min à feu doux, jusqu’à ce que feuilles et rouleaux soient fondants.
    en: Add the rest of the oil, turn gently and continue over low heat for 20 min, until leaves and rolls are thoroughly soft.
  - fr: Ajoutez les crevettes et le basilic africain et laissez encore 5 min.
    en: Add the prawns and scent leaf and leave for another 5 min.
