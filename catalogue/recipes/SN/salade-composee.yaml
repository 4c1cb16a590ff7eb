title: {fr: Salade composée sénégalaise, en: Senegalese salad platter}
summary:
  fr: Le grand plateau de laitue, de pommes de terre et d’œufs durs qui fait le dîner par forte chaleur.
  en: The big tray of lettuce, potatoes and boiled eggs that makes dinner in very hot weather.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 0
goes_with: [sn-pain]
art: {vessel: enamel, plating: pool, base: salad, toppings: [egg, potato, tomato, green_beans]}
ingredients:
  - 800 g potato | en cubes | cubed
  - 200 g green_beans
  - 4 egg
  - 1 lettuce
  - 3 tomato
  - 2 carrot
  - 1 red_onion
  - 1 tbsp mustard
  - 2 tbsp vinegar
  - 3 tbsp vegetable_oil
  - salt
steps:
  - fr: Faites bouillir ensemble les pommes de terre, les haricots verts et les œufs 12 min, puis refroidissez-les sous le robinet.
    en: Boil the potatoes, green beans and eggs together for 12 min, then cool them under the tap.
  - fr: Pendant ce temps, lavez soigneusement la laitue, tranchez les tomates et l’oignon rouge et râpez les carottes.
    en: Meanwhile, wash the lettuce carefully, slice the tomatoes and red onion and grate the carrots.
  - fr: Secouez dans un bocal la moutarde, le vinaigre, l’huile et du sel.
    en: Shake the mustard, vinegar, oil and salt in a jar.
  - fr: Rangez les légumes en cercles sur la laitue, finissez par les œufs en quartiers et arrosez au dernier moment.
    en: Lay the vegetables in rings on the lettuce, finish with the quartered eggs and dress at the last moment.
