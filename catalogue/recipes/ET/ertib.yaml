title: {fr: Ertib, en: Ertib}
aliases: [irtib, erteb]
summary:
  fr: Sandwich de pommes de terre fondantes et épicées, le repas sur le pouce des étudiants d’Addis-Abeba.
  en: A sandwich of soft, spicy potatoes, the quick meal of students in Addis Ababa.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: sometimes
keeps: 0
art: {vessel: board, plating: pile, toppings: [sandwich, potato orange, chilli green]}
ingredients:
  - 600 g potato | en fines lamelles | thinly sliced
  - 3 tbsp vegetable_oil
  - 1 red_onion | émincé | sliced
  - 1 tsp mitmita optional
  - 2 tomato | en dés | diced
  - 2 green_chilli optional | hachés | chopped
  - 4 bread_roll
  - 2 tbsp ketchup optional
  - salt
steps:
  - fr: Faites rissoler les pommes de terre dans l’huile 10 min à feu moyen.
    en: Fry the potatoes in the oil over medium heat for 10 min.
  - fr: Ajoutez l’oignon, le mitmita, la moitié des tomates, du sel et un trait d’eau. Couvrez et laissez cuire 10 min à feu doux, jusqu’à ce que les pommes de terre s’écrasent.
    en: Add the onion, mitmita, half the tomatoes, salt and a dash of water. Cover and cook over low heat for 10 min, until the potatoes crush easily.
  - fr: Garnissez-en généreusement les petits pains et finissez avec le reste des tomates, les piments verts et le ketchup.
    en: Cram into the bread rolls and finish with the remaining tomatoes, the green chillies and ketchup.
