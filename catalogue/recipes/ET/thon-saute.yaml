title: {fr: Thon sauté au berbéré, en: Tuna fried with berbere}
aliases: [tuna tibs]
summary:
  fr: Thon en boîte sauté avec oignon rouge et piment vert, un dîner de citadins pressés servi sur l’injera.
  en: Tinned tuna fried with red onion and green chilli, a hurried town dinner served on injera.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: sometimes
keeps: 1
starch: {side: et-injera-achetee, dish: {fr: Thon sauté au berbéré, en: Tuna fried with berbere}, alternatives: [et-injera, et-dabo]}
art: {vessel: enamel, plating: beside, base: flatbread, sauce: minced rust, toppings: [onion purple, chilli green]}
ingredients:
  - 3 tin tinned_tuna
  - 2 red_onion
  - 2 tomato
  - 2 clove garlic
  - 2 green_chilli optional
  - 1 tbsp berbere
  - 3 tbsp vegetable_oil
  - 6 injera for_starch
  - salt
steps:
  - fr: Émincez les oignons rouges et laissez-les colorer 7 min dans l’huile à feu moyen, tout en hachant l’ail et les tomates.
    en: Slice the red onions and let them colour in the oil for 7 min over medium heat, while you chop the garlic and tomatoes.
  - fr: Ajoutez l’ail, le berbéré et les tomates, et cuisez 6 min, jusqu’à obtenir une pâte luisante.
    en: Add the garlic, berbere and tomatoes, and cook for 6 min, to a glossy paste.
  - fr: Montez le feu, ajoutez le thon égoutté et les piments fendus en long, et faites sauter 3 min en gardant des morceaux. Salez.
    en: Turn up the heat, add the drained tuna and the chillies, slit lengthways, and toss for 3 min, keeping some chunks. Add salt.
  - fr: Déposez au centre d’une injera et présentez les autres en rouleaux.
    en: Heap in the middle of an injera and offer the others rolled up.
    for_starch: true
