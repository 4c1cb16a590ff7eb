title: {fr: Boontjiesop, en: Boontjiesop}
aliases: [bean soup, soupe de haricots]
summary:
  fr: Soupe épaisse de haricots au jarret et au lard, qui fait tout le repas les soirs de gel.
  en: A thick bean soup with shin and bacon that is the whole meal on frosty nights.
type: soup
meals: [lunch, dinner]
servings: 6
minutes: 150
frequency: sometimes
keeps: 3
freezes: true
starch: {side: za-sliced-bread, dish: {fr: Boontjiesop, en: Boontjiesop}, alternatives: [za-ujeqe]}
advance:
  hours: 8
  fr: Couvrez d’eau les haricots rouges et attendez le lendemain.
  en: Cover the kidney beans with water and wait until the next day.
art: {vessel: bowl, plating: pool, sauce: beans brown, toppings: [bread_slice, carrot], finish: herbs}
ingredients:
  - 400 g kidney_beans
  - 400 g beef_on_bone | jarret | shin
  - 80 g bacon
  - 2 carrot
  - 1 onion
  - 1 celery | branche | stick
  - 3 cloves
  - 2.4 l water
  - 6 slice sliced_bread for_starch
  - salt
steps:
  - fr: Faites rissoler le lard en dés, le bœuf et l’oignon haché 8 min dans une grande marmite.
    en: Brown the diced bacon, the beef and the chopped onion in a large pot for 8 min.
  - fr: Ajoutez les haricots égouttés et l’eau et faites bouillir fort 10 min.
    en: Add the drained beans and the water and boil hard for 10 min.
  - fr: Ajoutez les carottes râpées, le céleri et les clous de girofle et laissez mijoter 2 h.
    en: Add the grated carrots, celery and cloves and simmer for 2 h.
  - fr: Désossez la viande, écrasez la moitié des haricots et salez.
    en: Bone the meat, mash half the beans and season.
  - fr: Servez avec le pain.
    en: Serve with the bread.
    for_starch: true
