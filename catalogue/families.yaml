# An ingredient belongs to a family when it lists the key or contains one of the family's tags.
meat: {name: {fr: viande, en: meat}, tags: [meat]}
red_meat: {name: {fr: viande rouge, en: red meat}}
poultry: {name: {fr: volaille, en: poultry}}
chicken: {name: {fr: poulet, en: chicken}}
beef: {name: {fr: bœuf, en: beef}, aliases: [viande de bœuf, cow meat]}
lamb: {name: {fr: mouton, en: lamb}, aliases: [agneau, mutton, viande de mouton]}
goat: {name: {fr: chèvre, en: goat}, aliases: [cabri, goat meat]}
pork: {name: {fr: porc, en: pork}, aliases: [cochon, pig, viande de porc], tags: [pork]}
offal: {name: {fr: abats, en: offal}}
insect: {name: {fr: insectes, en: insects}}
fish: {name: {fr: poisson, en: fish}, tags: [fish]}
cured_fish: {name: {fr: poisson fumé ou séché, en: smoked or dried fish}, aliases: [poisson fumé, poisson séché, poisson sec, smoked fish, dried fish]}
shellfish: {name: {fr: fruits de mer, en: shellfish}, aliases: [crustacés, coquillages, seafood], tags: [shellfish]}
prawn: {name: {fr: crevettes, en: prawns}, aliases: [shrimp]}
egg: {name: {fr: œufs, en: eggs}, tags: [egg]}
dairy: {name: {fr: produits laitiers, en: dairy}, aliases: [lait, milk, lactose, laitages], tags: [milk]}
cheese: {name: {fr: fromage, en: cheese}}
peanut: {name: {fr: arachide, en: peanut}, aliases: [cacahuète, cacahouète, groundnut], tags: [peanut]}
nuts: {name: {fr: arachide et fruits à coque, en: peanuts and nuts}, aliases: [noix, fruits à coque, nuts, tree nuts], tags: [peanut, tree_nut]}
sesame: {name: {fr: sésame, en: sesame}, tags: [sesame]}
gluten: {name: {fr: gluten, en: gluten}, aliases: [blé, wheat], tags: [gluten]}
alcohol: {name: {fr: alcool, en: alcohol}, tags: [alcohol]}
soy: {name: {fr: soja, en: soy}, aliases: [soya]}
mustard: {name: {fr: moutarde, en: mustard}}
celery: {name: {fr: céleri, en: celery}}
chilli: {name: {fr: piment, en: chilli}, aliases: [chili, chillies, chile, hot pepper, pili-pili, pimenté, piquant, épicé, spicy]}
sweet_pepper: {name: {fr: poivron, en: sweet pepper}, aliases: [bell pepper]}
tomato: {name: {fr: tomate, en: tomato}}
onion: {name: {fr: oignon, en: onion}, aliases: [ognon]}
garlic: {name: {fr: ail, en: garlic}}
ginger: {name: {fr: gingembre, en: ginger}}
coriander: {name: {fr: coriandre, en: coriander}, aliases: [cilantro]}
mint: {name: {fr: menthe, en: mint}}
cinnamon: {name: {fr: cannelle, en: cinnamon}}
cumin: {name: {fr: cumin, en: cumin}}
okra: {name: {fr: gombo, en: okra}, aliases: [okro, kandia]}
aubergine: {name: {fr: aubergine, en: aubergine}, aliases: [eggplant]}
cabbage: {name: {fr: chou, en: cabbage}}
squash: {name: {fr: courge, en: squash}}
mushroom: {name: {fr: champignons, en: mushrooms}}
leafy_green: {name: {fr: légumes-feuilles, en: leafy greens}, aliases: [feuilles, greens, brèdes]}
pulse: {name: {fr: légumes secs, en: pulses}, aliases: [légumineuses]}
bean: {name: {fr: haricots, en: beans}}
broad_bean: {name: {fr: fèves, en: broad beans}, aliases: [fava beans]}
lentil: {name: {fr: lentilles, en: lentils}}
chickpea: {name: {fr: pois chiches, en: chickpeas}}
cassava: {name: {fr: manioc, en: cassava}}
yam: {name: {fr: igname, en: yam}}
taro: {name: {fr: taro, en: taro}}
plantain: {name: {fr: plantain, en: plantain}, aliases: [banane plantain]}
banana: {name: {fr: banane, en: banana}}
maize: {name: {fr: maïs, en: maize}, aliases: [corn]}
millet: {name: {fr: mil, en: millet}}
sorghum: {name: {fr: sorgho, en: sorghum}}
rice: {name: {fr: riz, en: rice}}
pasta: {name: {fr: pâtes, en: pasta}}
bread: {name: {fr: pain, en: bread}}
coconut: {name: {fr: noix de coco, en: coconut}, aliases: [coco]}
palm: {name: {fr: palme, en: palm}}
olive: {name: {fr: olives, en: olives}}
lemon: {name: {fr: citron, en: lemon}}
mango: {name: {fr: mangue, en: mango}}
chocolate: {name: {fr: chocolat, en: chocolate}, aliases: [cacao, cocoa]}
coffee: {name: {fr: café, en: coffee}}
stock_cube: {name: {fr: cube de bouillon, en: stock cube}, aliases: [cube, bouillon cube, cube maggi, maggi, jumbo]}
