title: {fr: Pain-viande hachée, en: Minced meat baguette}
aliases: [pain chargé viande]
summary:
  fr: Pain garni de hachis en sauce aux condiments verts, vendu à la louche devant les écoles et les bureaux.
  en: Bread filled with mince in a herby sauce, sold by the ladle outside schools and offices.
type: breakfast
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 30
frequency: sometimes
keeps: 0
same_as: bf-pain-viande-hachee
art: {vessel: board, plating: pile, sauce: minced rust, toppings: [sandwich]}
ingredients:
  - 350 g minced_beef
  - 3 tomato
  - 1 leek
  - 2 sprig celery
  - 4 sprig basil
  - 2 clove garlic
  - 1 tbsp vegetable_oil
  - 1.5 baguette
  - salt
steps:
  - fr: Égrenez le bœuf haché dans l’huile chaude et laissez-le brunir 5 min.
    en: Break up the minced beef in the hot oil and let it brown for 5 min.
  - fr: Hachez ensemble le poireau, le céleri, le basilic et l’ail. Ajoutez-les avec les tomates râpées et du sel.
    en: Chop the leek, celery, basil and garlic together. Add them with the grated tomatoes and salt.
  - fr: Faites mijoter 12 min. Il doit rester juste assez de sauce pour mouiller la mie.
    en: Simmer for 12 min. There should be just enough sauce left to moisten the crumb.
  - fr: Remplissez-en des tronçons de baguette et servez chaud.
    en: Spoon into lengths of baguette and serve hot.
