title: {fr: Agatogo à la chèvre, en: Agatogo with goat}
aliases: [agatogo k’inyama]
summary:
  fr: Bananes vertes cuites dans le jus d’une chèvre à l’os, la version des cabarets et des jours de paie.
  en: Green bananas cooked in the juices of goat on the bone, the version for bars and paydays.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
frequency: sometimes
keeps: 3
art: {vessel: bowl, plating: pool, sauce: chunky rust, toppings: [whole_plantain yellow, meat, leaves]}
ingredients:
  - 700 g goat | en morceaux | in pieces
  - 2 tbsp vegetable_oil
  - 1 leek | émincé | sliced
  - 3 clove garlic | écrasé | crushed
  - 2 tbsp tomato_paste
  - 1 l water
  - 10 green_banana
  - 150 g spinach
  - 1 scotch_bonnet optional
  - salt
steps:
  - fr: Colorez la viande de chèvre 8 min dans l’huile, puis ajoutez le poireau, l’ail et le concentré de tomate.
    en: Brown the goat in the oil for 8 min, then add the leek, garlic and tomato purée.
  - fr: Versez l’eau, salez et laissez cuire 1 h 05 à feu doux, marmite fermée.
    en: Pour in the water, add salt and cook on low heat for 1 h 05 with the pot closed.
  - fr: Pelez les bananes vertes et enfoncez-les dans le jus, avec le piment entier. Cuisez 25 min, jusqu’à ce que leurs arêtes s’arrondissent.
    en: Peel the green bananas and sink them into the liquid, with the whole scotch bonnet. Cook for 25 min, until their edges round off.
  - fr: Retirez le piment, faites tomber les épinards 3 min sur le dessus et servez en assiettes creuses.
    en: Remove the chilli, wilt the spinach on top for 3 min and serve in deep plates.
