title: {fr: Feijão de óleo de palma, en: Feijão de óleo de palma}
aliases: [haricots à l’huile de palme, palm oil beans]
summary:
  fr: Haricots crémeux dorés à l’huile de palme, mangés à midi avec de la farine de manioc grillée et une banane.
  en: Soft beans turned gold with palm oil, eaten at midday with toasted cassava meal and a banana.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
frequency: everyday
keeps: 3
freezes: true
starch: {side: ao-farinha-torrada, dish: {fr: Feijão de óleo de palma, en: Feijão de óleo de palma}, alternatives: [ci-riz-blanc, ao-funge]}
advance:
  hours: 8
  fr: Recouvrez les haricots blancs d’eau et laissez-les tremper une nuit.
  en: Cover the white beans with water and leave them to soak overnight.
art: {vessel: clay, plating: beside, base: couscous cream, sauce: beans gold orange, toppings: [banana]}
ingredients:
  - 320 g white_beans
  - 5 tbsp palm_oil
  - 1 onion
  - 120 g gari for_starch
  - 2 banana optional
  - salt
steps:
  - fr: Égouttez les haricots, recouvrez-les d’eau et faites-les bouillir franchement 10 min, puis doucement 1 h.
    en: Drain the beans, cover again with water and boil hard for 10 min, then gently for 1 h.
  - fr: Ajoutez l’oignon haché, l’huile de palme et du sel.
    en: Add the chopped onion, palm oil and salt.
  - fr: Écrasez une louche de haricots et laissez mijoter 30 min, jusqu’à ce que le gras soit fondu dans un jus épais.
    en: Crush a ladleful of the beans and simmer for 30 min, until the fat has merged into a thick sauce.
  - fr: Servez avec les bananes en rondelles.
    en: Serve with the sliced bananas.
  - fr: Blondissez le gari 3 min à sec et présentez-le à côté.
    en: Toast the gari for 3 min in a dry pan and offer it alongside.
    for_starch: true
