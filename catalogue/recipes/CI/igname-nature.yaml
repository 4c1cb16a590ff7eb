title: {fr: Igname bouillie, en: Boiled yam}
summary:
  fr: De gros morceaux d’igname cuits à l’eau salée, farineux à cœur.
  en: Large pieces of yam cooked in salted water until floury in the middle.
type: side
servings: 4
minutes: 35
frequency: everyday
keeps: 2
art: {vessel: clay, plating: beside, base: tubers white}
ingredients:
  - 1.1 kg yam
  - 1.5 l water
  - 1 tsp salt
steps:
  - fr: Débitez l’igname en rondelles épaisses de deux doigts, pelez-les, recoupez-les et rincez-les.
    en: Cut the yam into rounds two fingers thick, then peel, halve and rinse them.
  - fr: "Couvrez-les avec l’eau, ajoutez le sel et comptez 20 min d’ébullition : un couteau doit les traverser sans effort. Égouttez aussitôt."
    en: Cover with the water, add the salt and allow 20 min at the boil, until a knife slides through. Drain straight away.
