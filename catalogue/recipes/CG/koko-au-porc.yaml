title: {fr: Koko au porc, en: Koko with pork}
summary:
  fr: Des côtes de porc rissolées, puis mijotées à la tomate avec des feuilles de koko coupées en fils.
  en: Pork ribs browned, then simmered in tomato with koko leaves cut into threads.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: sometimes
keeps: 3
freezes: true
starch: {side: cd-fufu-de-manioc, dish: {fr: Koko au porc, en: Koko with pork}, alternatives: [cd-chikwangue, cm-plantains-bouillis]}
art: {vessel: clay, plating: beside, base: ball cream, sauce: leafy dark_green, toppings: [chop]}
ingredients:
  - 750 g pork_ribs | en morceaux | in pieces
  - 150 g eru_leaves | koko émincé | shredded koko
  - 3 tomato
  - 1 onion
  - 3 clove garlic
  - 1 scotch_bonnet optional
  - 1 tbsp vegetable_oil
  - 600 ml water | pour la sauce | for the sauce
  - 320 g cassava_flour for_starch
  - 800 ml water for_starch | pour l’accompagnement | for the side
  - salt
steps:
  - fr: Salez les travers de porc et laissez-les prendre couleur 10 min dans l’huile, à feu vif.
    en: Salt the pork ribs and let them take colour in the oil for 10 min on a high flame.
  - fr: Ajoutez l’oignon, l’ail et les tomates hachés, puis l’eau de la sauce. Couvrez et cuisez 45 min à petit feu, jusqu’à ce que la viande se décolle de l’os.
    en: Add the chopped onion, garlic and tomatoes, then the water for the sauce. Cover and cook gently for 45 min, until the meat loosens from the bone.
  - fr: Mêlez-y les feuilles de koko rincées et le piment entier, et laissez 12 min à découvert.
    en: Mix in the rinsed eru leaves and whole Scotch bonnet, and leave uncovered for 12 min.
  - fr: Pendant ce temps, versez la farine de manioc dans son eau bouillante et travaillez ce foufou 8 min au bâton.
    en: Meanwhile, pour the cassava flour into its boiling water and work this foufou with a stick for 8 min.
    for_starch: true
