title: {fr: Igname pilée, en: Pounded yam}
aliases: [iyan, sakwara, nri ji]
summary:
  fr: Igname bouillie et pilée brûlante en une pâte élastique, celle du dimanche et des invités.
  en: Boiled yam pounded piping hot into a stretchy swallow, the one for Sundays and guests.
type: side
servings: 4
minutes: 45
frequency: everyday
keeps: 0
art: {vessel: calabash, plating: beside, base: ball white}
ingredients:
  - 1.3 kg yam | bien sèche, de l’ancienne récolte | dry, from the old harvest
  - 1.5 l water
steps:
  - fr: Pelez l’igname, débitez-la en rondelles épaisses et rincez-les.
    en: Peel the yam, cut it into thick rounds and rinse them.
  - fr: Faites-les bouillir 25 min dans l’eau, jusqu’à ce qu’une fourchette les traverse. Gardez l’eau de cuisson.
    en: Boil them in the water for 25 min, until a fork goes right through. Keep the cooking water.
  - fr: Pilez-les sans attendre 10 min au mortier, ou passez-les 2 min au robot, en assouplissant d’un filet d’eau de cuisson. Servez dès que la pâte file.
    en: Pound them straight away in a mortar for 10 min, or run them in a food processor for 2 min, easing with a trickle of cooking water. Serve as soon as the dough draws.
