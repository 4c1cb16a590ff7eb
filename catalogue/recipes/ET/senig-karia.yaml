title: {fr: Senig karia, en: Senig karia}
aliases: [sinig, piments farcis]
summary:
  fr: Gros piments verts crus farcis d’oignon et de tomate, que l’on croque entre deux bouchées de shiro.
  en: Large raw green chillies stuffed with onion and tomato, bitten between mouthfuls of shiro.
type: side
servings: 6
minutes: 15
frequency: sometimes
keeps: 0
art: {vessel: plate, plating: pile, toppings: [chilli green, tomato, onion purple]}
ingredients:
  - 6 green_chilli | gros et doux | large and mild
  - 1 red_onion
  - 1 tomato
  - 1 tbsp vegetable_oil
  - 0.5 lemon
  - salt
steps:
  - fr: Fendez les piments verts d’un seul côté, en gardant la queue, et grattez graines et membranes.
    en: Slit the green chillies down one side, leaving the stalk on, and scrape out the seeds and ribs.
  - fr: Hachez très fin l’oignon et la tomate, puis assaisonnez avec l’huile, le jus du citron et du sel.
    en: Chop the onion and tomato very finely, then dress with the oil, lemon juice and salt.
  - fr: Tassez cette farce dans les fentes et servez cru.
    en: Pack this filling into the slits and serve raw.
