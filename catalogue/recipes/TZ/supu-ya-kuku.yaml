title: {fr: Supu ya kuku, en: Supu ya kuku}
aliases: [supu na chapati]
summary:
  fr: Soupe claire de poulet au citron vert, prise dès le matin avec un chapati.
  en: Clear chicken soup with lime, taken first thing with a chapati.
type: soup
meals: [breakfast, dinner]
servings: 4
minutes: 70
frequency: sometimes
keeps: 3
freezes: true
starch: {side: ke-chapati-nature, dish: {fr: Supu ya kuku, en: Supu ya kuku}, alternatives: [cm-plantains-bouillis]}
art: {vessel: bowl, plating: pool, sauce: clear yellow, toppings: [drumstick, lime, chilli]}
ingredients:
  - 800 g chicken | fermier, en morceaux | free-range, in pieces
  - 20 g ginger | pilé | crushed
  - 2 clove garlic | pilé | crushed
  - 1.4 l water
  - 1 onion | émincé | sliced
  - 2 lime
  - 1 red_chilli optional
  - 4 chapati for_starch
  - salt
steps:
  - fr: Faites suer le poulet à couvert 10 min avec le gingembre, l’ail et du sel, sans matière grasse.
    en: Sweat the chicken, covered, for 10 min with the ginger, garlic and salt, using no fat.
  - fr: Ajoutez l’eau et l’oignon et laissez frémir 50 min, jusqu’à ce que la chair se décolle et rende un jus clair.
    en: Add the water and onion and simmer for 50 min, until the meat loosens and its juices run clear.
  - fr: Servez avec les citrons verts et le piment rouge, que chacun écrase dans son bol.
    en: Serve with the limes and red chilli, for each person to crush into the bowl.
  - fr: Réchauffez les chapatis à sec et déchirez-les dans la soupe.
    en: Reheat the chapatis in a dry pan and tear them into the soup.
    for_starch: true
