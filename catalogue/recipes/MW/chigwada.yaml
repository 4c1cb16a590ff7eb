title: {fr: Chigwada, en: Chigwada}
aliases: [ntapasha, chigwada chotendera]
summary:
  fr: Feuilles de manioc pilées et finies à la farine d’arachide, le légume de la rive du lac, avec le kondowole.
  en: Pounded cassava leaves finished with peanut flour, the greens of the lakeshore, with kondowole.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
keeps: 3
freezes: true
starch: {side: mw-kondowole-nature, dish: {fr: Chigwada, en: Chigwada}, alternatives: [mw-nsima, tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball beige, sauce: leafy khaki}
ingredients:
  - 450 g cassava_leaves | jeunes | young
  - 1.1 l water
  - 3 tomato | hachées | chopped
  - 1 onion | haché | chopped
  - 100 g peanut_flour
  - 750 ml water for_starch | pour le kondowole | for the kondowole
  - 320 g cassava_flour for_starch
  - salt
steps:
  - fr: Écrasez les feuilles de manioc au mortier jusqu’à ce qu’on ne reconnaisse plus leur forme.
    en: Crush the cassava leaves in a mortar until their shape is gone.
  - fr: Faites-les bouillir 50 min dans l’eau, à marmite ouverte ; il doit en rester juste assez pour les mouiller.
    en: Boil them in the water for 50 min in an open pot; just enough should remain to keep them wet.
  - fr: Ajoutez les tomates, l’oignon, la poudre d’arachide et du sel, et laissez mijoter 20 min en grattant le fond.
    en: Add the tomatoes, onion, ground peanuts and salt, and simmer for 20 min, scraping the bottom.
  - fr: Pendant ce temps, versez la farine de manioc dans l’eau bouillante et tordez le kondowole à la spatule 8 min, sur feu doux.
    en: Meanwhile, tip the cassava flour into the boiling water and twist the kondowole with a paddle for 8 min, on low heat.
    for_starch: true
