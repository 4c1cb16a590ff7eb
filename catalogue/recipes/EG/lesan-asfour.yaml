title: {fr: Chorbet lessan asfour, en: Shorbet lesan asfour}
aliases: [soupe aux langues d’oiseau, شوربة لسان عصفور]
summary:
  fr: Bouillon de poulet aux petites pâtes grillées, qui ouvre l’iftar et soigne les rhumes.
  en: Chicken broth with toasted orzo, which opens iftar and nurses colds.
type: soup
meals: [dinner]
servings: 4
minutes: 65
frequency: everyday
occasions: [iftar]
keeps: 2
art: {vessel: bowl, plating: pool, base: rice tan, sauce: clear gold, toppings: [meat beige, lime]}
ingredients:
  - 700 g chicken
  - 240 g orzo
  - 1 onion
  - 1 carrot
  - 4 cardamom | gousses | pods
  - 1 tbsp ghee
  - 2 l water
  - 2 lime
  - salt
steps:
  - fr: Mettez le poulet, l’oignon, la carotte et la cardamome dans l’eau froide. Écumez, salez et laissez frémir 40 min, jusqu’à ce que la chair soit cuite à l’os.
    en: Put the chicken, onion, carrot and cardamom in the cold water. Skim, season and simmer for 40 min, until cooked to the bone.
  - fr: Dans une autre casserole, grillez les langues d’oiseau 4 min dans le ghee, jusqu’à obtenir un brun doré.
    en: In another pan, toast the orzo in the ghee for 4 min, until golden brown.
  - fr: Filtrez le bouillon dessus et cuisez 10 min.
    en: Strain the broth over it and cook for 10 min.
  - fr: Ajoutez le poulet émietté et servez avec les citrons verts.
    en: Add the shredded chicken and serve with the limes.
