/**
 * The keys and wording that most certificates and units share, with no one's values. Deflation refers back to this text
 * in place of spelling them out. Sealed records depend on every byte, so it never changes: a better one needs a new mark.
 */
export const DICTIONARY: Uint8Array = new TextEncoder().encode(
  `
{"type":"commissioning","status":"issued","engineerId":"","approvedBy":null,"rejectReason":"","corrects":null,
"conflictOf":null,"updatedAt":"","customerId":null,"siteId":null,"unitId":null,"customer":{"name":"","email":"","phone":
""},"equipment":{"manufacturer":"Daikin","model":"","serial":"","plateUnreadable":false,"assetRef":"","location":"",
"modules":[{"id":"","model":"","serial":"","location":""}],"system":null,"areaServed":"","capacityKw":null,
"installedOn":null,"refrigerant":"R410A","typedGwp":null,"factoryChargeGrams":0,"additionalChargeGrams":0,
"hermetic":false,"leakDetection":false},"heightDifferenceM":0,"furthestM":null,"fromBranchM":null,"headsHeightM":null,
"prechargedM":null,"allowanceGrams":0,"smallestRoomM2":null,"roomHeightM":null,"mounting":null},"pressure":
{"performed":true,"notPerformedReason":"","tightness":{"name":"","testBar":0,"durationMin":0,"dropBar":0,"passed":true,
"endBar":0,"startC":0,"endC":0,"startedAt":"","endedAt":"","timer":null},"strength":{"name":"","testBar":0,
"durationMin":0,"dropBar":0,"passed":true,"endBar":null,"startC":null,"endC":null,"startedAt":null,"endedAt":null,
"timer":null},"vacuum":{"performed":true,"notPerformedReason":"","unit":"microns","targetMicrons":0,"micronsReached":0,
"holdMin":0,"riseMicrons":0,"tripleEvacuation":true,"pulls":{"first":{"on":null,"microns":null,"brokenBar":null},
"gasLines":[{"id":"","direction":"added","grams":0,"beforeGrams":null,"afterGrams":null,"reason":"installation",
"origin":"virgin","facility":{"name":"","address":"","certNo":""},"cylinderId":null,"cylinderNo":"","consignmentNote":
"","at":null}],"running":[{"mode":"cooling","ambientC":0,"suctionBar":0,"dischargeBar":0,"suctionPipeC":0,
"liquidPipeC":0,"dischargePipeC":null,"superheatK":null,"subcoolK":null,"air":{"":{"onC":0,"offC":0}}}],
"engineerSignature":{"strokes":"","width":0,"height":0,"printedName":"","signedAt":""},"fgas":{"gwp":0,
"totalChargeGrams":0,"tonnesCo2e":0,"leakCheckMonths":0,"nextLeakCheckOn":"","recheckOn":null},{"label":
"Next leak check","value":""}]},{"label":"Next leak check","value":""}],{"label":"Refrigerant","value":"R410A"},{"type":
"table","columns":["Outdoor module","Model","Serial number","Location"],"rows":[[""]],"title":
"Further outdoor modules"},{"type":"rows","rows":[{"label":"System","value":"VRF"}]}]},{"key":"charge","title":
"Additional charge","blocks":[{"type":"rows","rows":[{"label":"Maker's allowance","value":""},{"label":"End pressure",
"value":""},{"label":"Start temperature","value":""},{"label":"End temperature","value":""},{"label":"Started","value":
""},{"label":"Ended","value":""},{"label":"Change corrected for temperature","value":"","working":[""]}]},{"type":
"rows","title":"Strength test","rows":[{"label":"Test pressure","value":""},{"label":"Maker's target","value":""},
{"label":"Triple evacuation","value":"Yes"},{"label":"Leak checks","value":"","working":[]},{"label":"Next leak check",
"value":""}]}]},{"label":"Reason","value":"Installation"},{"label":"Origin","value":"Virgin"}]}]},{"label":
"Discharge pressure","value":""},{"label":"Liquid pipe","value":""},{"label":"Superheat","value":"","working":[""]},
{"label":"Subcooling","value":"","working":[""]}]},{"type":"table","columns":["Indoor unit","Air on","Air off"],{"key":
"electrical","title":"Electrical tests","blocks":[{"type":"rows","rows":[{"label":"Supply","value":"Three-phase"},
{"label":"L1 voltage","value":""},{"label":"L1 current","value":""},{"label":"L2 voltage","value":""},{"label":
"L2 current","value":""},{"label":"L3 voltage","value":""},{"label":"L3 current","value":""},{"key":"findings","title":
"Findings","blocks":[{"type":"rows","rows":[{"label":"Overall result","value":"Pass"}]}]}],{"action":"issued",
"memberId":"","memberName":"","at":"","detail":"","fingerprint":"","hash":""}]}"body":{"type":"serviceFull","status":
"pending","engineerId":"","approvedBy":null,"rejectReason":"","corrects":null,"conflictOf":null,"updatedAt":"",
"customerId":"","siteId":"","unitId":"","customer":{"name":"","email":"","phone":""},"pressure":{"performed":false,
"notPerformedReason":"","tightness":{"name":"","testBar":null,"durationMin":null,"dropBar":null,"passed":null,
"endBar":null,"startC":null,"endC":null,"startedAt":null,"endedAt":null,"timer":null},"gas":"","psBar":null,"witness":
""},"vacuum":{"performed":false,"notPerformedReason":"","unit":"microns","targetMicrons":null,"micronsReached":null,
"holdMin":null,"riseMicrons":null,"tripleEvacuation":false,"pulls":{"first":{"on":null,"microns":null,"brokenBar":null},
"checklist":[{"key":"isolation","label":"Safely isolated before work","answer":"done","note":""},{"key":"complaints",
"label":"Complaints and fault codes checked","answer":"done","note":""},{"key":"filters","label":"Filters cleaned",
"answer":"done","note":""},{"key":"coils","label":"Indoor and outdoor coils inspected","answer":"done","note":""},
{"key":"drain","label":"Drain and pump checked","answer":"done","note":""},{"key":"fans","label":
"Fans and noise checked","answer":"done","note":""},{"key":"oil","label":"Pipework checked for oil stains and lagging",
"answer":"done","note":""},{"key":"controller","label":"Controller checked","answer":"done","note":""},{"key":"air",
"label":"Air on and air off checked","answer":"done","note":""},{"key":"isolator","label":"Isolator checked","answer":
"done","note":""},{"key":"label","label":"F-Gas label present and legible","answer":"done","note":""},{"key":"wash",
"label":"Coils, fan barrel and tray washed","answer":"done","note":""},{"key":"pourTest","label":"Drain pour test",
"answer":"done","note":""},{"key":"brackets","label":"Brackets checked for security and rust","answer":"done","note":
""},{"key":"terminals","label":"Electrical terminals tight","answer":"done","note":""},{"key":"electrical","label":
"Volts, amps, insulation and earth tested","answer":"done","note":""},{"key":"bothModes","label":
"Run in cooling and heating","answer":"done","note":""},{"key":"pressures","label":
"Pressures, superheat and subcooling checked","answer":"done","note":""},{"key":"sensors","label":
"Sensors, louvres and reversing valve checked","answer":"done","note":""},{"key":"safety","label":
"Safety devices and leak alarms tested","answer":"done","note":""},{"key":"ducts","label":"Ducts and grilles checked",
"answer":"done","note":""},{"key":"history","label":"Fault history reviewed","answer":"done","note":""},{"key":
"detector","label":"Leak checked with an instrument","answer":"done","note":""},{"key":"caps","label":
"Valve caps refitted","answer":"done","note":""}],"wording":{"title":"Comprehensive service certificate","subtitle":
"Air-conditioning and heat-pump equipment · F-Gas record","summary":{"type":"Comprehensive service","facts":[{"label":
"Visit","value":""},{"label":"Factory charge","value":""},{"label":"Added at installation","value":""}]}]},{"key":
"checklist","title":"Service tasks","blocks":[{"type":"checks","checks":[{"kind":"done","label":
"Safely isolated before work","value":"Done"},{"kind":"done","label":"Complaints and fault codes checked","value":
"Done"},{"kind":"done","label":"Filters cleaned","value":"Done"},{"kind":"done","label":
"Indoor and outdoor coils inspected","value":"Done"},{"kind":"done","label":"Drain and pump checked","value":"Done"},
{"kind":"done","label":"Fans and noise checked","value":"Done"},{"kind":"done","label":
"Pipework checked for oil stains and lagging","value":"Done"},{"kind":"done","label":"Controller checked","value":
"Done"},{"kind":"done","label":"Air on and air off checked","value":"Done"},{"kind":"done","label":"Isolator checked",
"value":"Done"},{"kind":"done","label":"F-Gas label present and legible","value":"Done"},{"kind":"done","label":
"Coils, fan barrel and tray washed","value":"Done"},{"kind":"done","label":"Drain pour test","value":"Done"},{"kind":
"done","label":"Brackets checked for security and rust","value":"Done"},{"kind":"done","label":
"Electrical terminals tight","value":"Done"},{"kind":"done","label":"Volts, amps, insulation and earth tested","value":
"Done"},{"kind":"done","label":"Run in cooling and heating","value":"Done"},{"kind":"done","label":
"Pressures, superheat and subcooling checked","value":"Done"},{"kind":"done","label":
"Sensors, louvres and reversing valve checked","value":"Done"},{"kind":"done","label":
"Safety devices and leak alarms tested","value":"Done"},{"kind":"done","label":"Ducts and grilles checked","value":
"Done"},{"kind":"done","label":"Fault history reviewed","value":"Done"},{"kind":"done","label":
"Leak checked with an instrument","value":"Done"},{"kind":"done","label":"Valve caps refitted","value":"Done"}]}]},
{"key":"findings","title":"Findings","blocks":[{"type":"rows","rows":[{"label":"Overall result","value":"Pass"}]}]},
{"key":"pressure","title":"Pressure test","blocks":[{"type":"rows","rows":[{"label":"Result","value":
"N/A – Not Performed"}]}]},{"key":"vacuum","title":"Vacuum test","blocks":[{"type":"rows","rows":[{"label":"Result",
"value":"N/A – Not Performed"}]}]}],{"action":"submitted","memberId":"","memberName":"","at":"","detail":"",
"fingerprint":"","hash":""}]}}"body":{"type":"commissioning","status":"draft","engineerId":"","approvedBy":null,
"rejectReason":"","corrects":null,"conflictOf":null,"updatedAt":"","customerId":null,"siteId":null,"unitId":null,
"customer":{"name":"","email":"","phone":""},"equipment":{"manufacturer":"","model":"","serial":"",
"plateUnreadable":false,"assetRef":"","location":"","modules":[],"indoorUnits":[],"system":null,"areaServed":"",
"capacityKw":null,"installedOn":null,"refrigerant":"","typedGwp":null,"factoryChargeGrams":null,
"additionalChargeGrams":null,"hermetic":false,"leakDetection":false},"visitDate":"","nextServiceDate":"",
"serviceMonths":0,"decommissioned":null,"pipework":{"runs":[],"heightDifferenceM":null,"furthestM":null,
"fromBranchM":null,"headsHeightM":null,"prechargedM":null,"allowanceGrams":null,"smallestRoomM2":null,
"roomHeightM":null,"mounting":null},"pressure":{"performed":true,"notPerformedReason":"","tightness":{"name":"",
"testBar":null,"durationMin":null,"dropBar":null,"passed":null,"endBar":null,"startC":null,"endC":null,"startedAt":null,
"endedAt":null,"timer":null},"vacuum":{"performed":true,"notPerformedReason":"","unit":"microns","targetMicrons":null,
"micronsReached":null,"holdMin":null,"riseMicrons":null,"tripleEvacuation":false,"pulls":{"first":{"on":null,
"microns":null,"brokenBar":null},"startedAt":null,"endedAt":null,"timer":null,"passed":null},"gasLines":[],"leakCheck":
{"result":null,"method":null,"location":"","cause":"","repaired":false,"repair":""},"running":[{"mode":null,
"ambientC":null,"suctionBar":null,"dischargeBar":null,"suctionPipeC":null,"liquidPipeC":null,"dischargePipeC":null,
"superheatK":null,"subcoolK":null,"air":{}}],"electrical":{"phases":0,"supply":[{"volts":null,"amps":null}],
"insulationMOhm":null,"insulationAbove":false,"earthContinuityOhm":null,"breakerType":"","breakerAmps":null,"rcdType":
"","rcdMa":null,"cableMm2":null,"commsCable":"","commsScreen":null,"rotationCorrect":null,"poweredHours":null,"modules":
{}},"checklist":[{"key":"damage","label":"Equipment free from damage","answer":null,"note":""},{"key":"fixing","label":
"Units level and securely fixed","answer":null,"note":""},{"key":"clearances","label":
"Airflow and service clearances kept","answer":null,"note":""},{"key":"pipeSupports","label":
"Pipework supported and insulated","answer":null,"note":""},{"key":"purge","label":"Nitrogen purged while brazing",
"answer":null,"note":""},{"key":"drainTest","label":"Condensate drain tested with water","answer":null,"note":""},
{"key":"valves","label":"Service valves open and capped","answer":null,"note":""},{"key":"isolatorFitted","label":
"Local isolator fitted","answer":null,"note":""},{"key":"controllerSet","label":"Controller set up","answer":null,
"note":""},{"key":"labelFitted","label":"F-Gas label completed and fitted","answer":null,"note":""},{"key":"handover",
"label":"Controls and manuals handed over","answer":null,"note":""}],"defects":"","recommendations":"","result":null,
"passReason":"","photos":[],"engineerSignature":null,"customerSignature":null,"typed":{},"copiedIn":null,"offers":[],
"snapshot":null,"audit":[{"action":"created","memberId":"","memberName":"","at":"","detail":"","fingerprint":"","hash":
""}]}}"body":{"manufacturer":"Daikin","model":"","serial":"","plateUnreadable":false,"assetRef":"","location":"",
"modules":[],"system":null,"areaServed":"","capacityKw":null,"installedOn":null,"refrigerant":"R32","typedGwp":null,
"factoryChargeGrams":0,"additionalChargeGrams":0,"hermetic":false,"leakDetection":false,"serviceMonths":0,"siteId":"",
"qrToken":"","importedDue":null,"booking":null,"snooze":null,"retired":null}}{"schema":0,"edits":{"":0},"body":{"type":
"commissioning","status":"issued","engineerId":"","approvedBy":"","rejectReason":"","corrects":null,"conflictOf":null,
"updatedAt":"","customerId":"","siteId":"","unitId":"","customer":{"name":"","email":"","phone":""},"site":{"address":
"","region":"GB"},"equipment":{"manufacturer":"Daikin","model":"","serial":"","plateUnreadable":false,"assetRef":"",
"location":"","modules":[],"indoorUnits":[{"id":"","model":"","serial":"","location":"","tag":"","floor":"",
"capacityKw":null,"address":"","boxId":null,"port":""}],"branchBoxes":[],"system":null,"areaServed":"",
"capacityKw":null,"installedOn":null,"refrigerant":"R32","typedGwp":null,"factoryChargeGrams":0,
"additionalChargeGrams":0,"hermetic":false,"leakDetection":false},"job":{"project":"","orderNo":""},"visitDate":"",
"nextServiceDate":"","serviceMonths":0,"decommissioned":null,"pipework":{"runs":[{"id":"","headId":null,"liquidMm":0,
"gasMm":0,"thirdMm":null,"lengthM":0,"gramsPerMetre":0}],"heightDifferenceM":0,"furthestM":null,"fromBranchM":null,
"headsHeightM":null,"prechargedM":0,"allowanceGrams":null,"smallestRoomM2":null,"roomHeightM":null,"mounting":null},
"safety":{"opening":false,"ventilation":false,"detector":false,"shutOffValves":false,"enclosed":false,"note":""},
"pressure":{"performed":true,"notPerformedReason":"","tightness":{"name":"","testBar":0,"durationMin":0,"dropBar":0,
"passed":true,"endBar":null,"startC":null,"endC":null,"startedAt":null,"endedAt":null,"timer":null},"strength":null,
"others":[],"gas":"Oxygen-free nitrogen","psBar":null,"witness":""},"pressureRecords":[],"vacuum":{"performed":true,
"notPerformedReason":"","unit":"microns","targetMicrons":null,"micronsReached":0,"holdMin":0,"riseMicrons":0,
"tripleEvacuation":false,"pulls":{"first":{"on":null,"microns":null,"brokenBar":null},"second":{"on":null,
"microns":null,"brokenBar":null},"finalOn":null},"startedAt":null,"endedAt":null,"timer":null,"passed":true},"stages":
{"pressure":{"doneOn":null,"engineer":null,"entered":null},"evacuation":{"doneOn":null,"engineer":null,"entered":null},
"charging":{"doneOn":null,"engineer":null,"entered":null},"startUp":{"doneOn":null,"engineer":null,"entered":null}},
"gasLines":[{"id":"","direction":"added","grams":0,"beforeGrams":null,"afterGrams":null,"reason":"installation",
"origin":null,"facility":{"name":"","address":"","certNo":""},"cylinderId":"","cylinderNo":"","consignmentNote":"","at":
""}],"leakCheck":{"result":"noLeak","method":"electronic","location":"","cause":"","repaired":false,"repair":""},
"running":[{"mode":"cooling","ambientC":0,"suctionBar":0,"dischargeBar":null,"suctionPipeC":0,"liquidPipeC":null,
"dischargePipeC":null,"superheatK":null,"subcoolK":null,"air":{"":{"onC":0,"offC":0}}}],"headChecks":{},"electrical":
{"phases":0,"supply":[{"volts":0,"amps":0}],"insulationMOhm":0,"insulationAbove":true,"earthContinuityOhm":0,
"breakerType":"","breakerAmps":null,"rcdType":"","rcdMa":null,"cableMm2":null,"commsCable":"","commsScreen":null,
"rotationCorrect":null,"poweredHours":null,"modules":{}},"startUp":{"testRun":null,"errorCode":"","settings":""},
"warranty":{"years":null,"reference":"","registerBy":null},"instruments":[{"name":"","serial":"","calibratedOn":""}],
"checklist":[{"key":"damage","label":"Equipment free from damage","answer":"done","note":""},{"key":"fixing","label":
"Units level and securely fixed","answer":"done","note":""},{"key":"clearances","label":
"Airflow and service clearances kept","answer":"done","note":""},{"key":"pipeSupports","label":
"Pipework supported and insulated","answer":"done","note":""},{"key":"purge","label":"Nitrogen purged while brazing",
"answer":"done","note":""},{"key":"drainTest","label":"Condensate drain tested with water","answer":"done","note":""},
{"key":"valves","label":"Service valves open and capped","answer":"done","note":""},{"key":"isolatorFitted","label":
"Local isolator fitted","answer":"done","note":""},{"key":"controllerSet","label":"Controller set up","answer":"done",
"note":""},{"key":"labelFitted","label":"F-Gas label completed and fitted","answer":"done","note":""},{"key":"handover",
"label":"Controls and manuals handed over","answer":"done","note":""}],"parts":[],"defects":"","recommendations":"",
"result":"pass","passReason":"","photos":[],"engineerSignature":{"strokes":"","width":0,"height":0,"printedName":"",
"signedAt":"","signer":{"displayName":"","fgasOperativeNo":"","category":"I","id":""}},"customerSignature":{"strokes":
"","width":0,"height":0,"printedName":"","signedAt":""},"typed":{},"copiedIn":null,"snapshot":{"templateVersion":0,
"company":{"name":"","address":"","phone":"","email":"","fgasCertNo":"","accentColour":"","footerText":"","logo":null},
"engineer":{"displayName":"","fgasOperativeNo":"","category":"I"},"fgas":{"gwp":0,"totalChargeGrams":0,"tonnesCo2e":0,
"leakCheckMonths":null,"nextLeakCheckOn":null,"recheckOn":null},"wording":{"title":"Commissioning certificate",
"subtitle":"Air-conditioning and heat-pump equipment · F-Gas record","summary":{"type":"Commissioning","facts":
[{"label":"Visit","value":""},{"label":"Engineer","value":""},{"label":"Result","value":"Pass"},{"label":"Next service",
"value":""}]},"result":{"kind":"pass","label":"Result","value":"Pass"},"glance":[{"label":"Visit date","value":""},
{"label":"Next service","value":""},{"label":"Next leak check","value":"No set interval"}],"notices":[],"parties":
[{"label":"Customer","lines":[""]},{"label":"Site","lines":["","Great Britain"]}],"sections":[{"key":"outdoor","title":
"Outdoor unit","blocks":[{"type":"rows","rows":[{"label":"Manufacturer","value":"Daikin"},{"label":"Model","value":""},
{"label":"Serial number","value":""},{"label":"Location","value":""},{"label":"Refrigerant","value":"R32"},{"label":
"Factory charge","value":""}]},{"type":"rows","rows":[{"label":"System","value":"Split"}]}]},{"key":"indoor","title":
"Indoor units","blocks":[{"type":"table","columns":["Indoor unit","Model","Serial number","Location"],"rows":[[""]]}]},
{"key":"pipework","title":"Pipework","blocks":[{"type":"rows","rows":[{"label":"Height difference","value":""}]},
{"type":"table","columns":["Pipe run","Liquid pipe","Gas pipe","Length","Charge rate"],"rows":[[""]]}]},{"key":"charge",
"title":"Additional charge","blocks":[{"type":"rows","rows":[{"label":"Pre-charged length","value":""},{"label":
"Additional charge","value":""},{"label":"Calculated","value":"","working":[""]}]}]},{"key":"pressure","title":
"Pressure test","blocks":[{"type":"rows","rows":[{"label":"Test gas","value":"Oxygen-free nitrogen"}]},{"type":"rows",
"title":"Tightness test","rows":[{"label":"Test pressure","value":""},{"label":"Duration","value":""},{"label":
"Pressure drop","value":""},{"label":"Result","value":"Pass"}]}]},{"key":"vacuum","title":"Vacuum test","blocks":
[{"type":"rows","rows":[{"label":"Vacuum reached","value":""},{"label":"Held for","value":""},{"label":
"Rise while held","value":""},{"label":"Vacuum result","value":"Pass"}]}]},{"key":"fgas","title":"F-Gas","blocks":
[{"type":"rows","rows":[{"label":"Total charge","value":"","working":[""]},{"label":"GWP","value":""},{"label":
"CO₂ equivalent","value":"","working":[""]},{"label":"Leak checks","value":"No set interval","working":[]}]}]},{"key":
"gas","title":"Gas added","blocks":[{"type":"rows","rows":[{"label":"Quantity","value":""},{"label":"Cylinder","value":
""},{"label":"Reason","value":"Installation"}]}]},{"key":"leakCheck","title":"Leak check","blocks":[{"type":"rows",
"rows":[{"label":"Leak check result","value":"No leak"},{"label":"Method","value":"Electronic detector"}]}]},{"key":
"running","title":"Running data","blocks":[{"type":"rows","rows":[{"label":"Mode","value":"Cooling"},{"label":"Ambient",
"value":""},{"label":"Air on","value":""},{"label":"Air off","value":""},{"label":"Suction pressure","value":""},
{"label":"Suction pipe","value":""},{"label":"Superheat","value":"","working":[""]}]}]},{"key":"electrical","title":
"Electrical tests","blocks":[{"type":"rows","rows":[{"label":"Supply","value":"Single-phase"},{"label":"Supply voltage",
"value":""},{"label":"Running current","value":""},{"label":"Insulation","value":""},{"label":"Earth continuity",
"value":""}]}]},{"key":"instruments","title":"Instruments","blocks":[{"type":"table","columns":["Instrument","Name",
"Serial number","Calibrated"],"rows":[[""]]}]},{"key":"checklist","title":"Installation checks","blocks":[{"type":
"checks","checks":[{"kind":"done","label":"Equipment free from damage","value":"Done"},{"kind":"done","label":
"Units level and securely fixed","value":"Done"},{"kind":"done","label":"Airflow and service clearances kept","value":
"Done"},{"kind":"done","label":"Pipework supported and insulated","value":"Done"},{"kind":"done","label":
"Nitrogen purged while brazing","value":"Done"},{"kind":"done","label":"Condensate drain tested with water","value":
"Done"},{"kind":"done","label":"Service valves open and capped","value":"Done"},{"kind":"done","label":
"Local isolator fitted","value":"Done"},{"kind":"done","label":"Controller set up","value":"Done"},{"kind":"done",
"label":"F-Gas label completed and fitted","value":"Done"},{"kind":"done","label":"Controls and manuals handed over",
"value":"Done"}]}]},{"key":"findings","title":"Findings","blocks":[{"type":"rows","rows":[{"label":"Overall result",
"value":"Pass"},{"label":"Recommendations","value":"","long":true}]}]}],"signOff":{"title":"Declaration and signatures",
"signatories":[{"key":"engineerSignature","role":"Engineer","statement":
"I carried out the work on this certificate. Its readings and refrigerant quantities are true to the best of my knowledge.",
"name":"","lines":[""]},{"key":"customerSignature","role":"Customer","statement":
"The work on this certificate has been carried out and explained to me.","name":"","lines":[""]}],"notes":
["Keep this certificate with the equipment’s F-Gas records for at least five years."]},"photos":[],"labels":{"number":
"Certificate number","fingerprint":"Fingerprint","registration":"F-Gas company certificate","approved":
"Approved by {name} on {time}.","issued":"Issued {time}.","superseded":"SUPERSEDED – replaced by {number}"}}},"audit":
[{"action":"created","memberId":"","memberName":"","at":"","detail":"","fingerprint":"","hash":""},{"action":
"submitted","memberId":"","memberName":"","at":"","detail":"","fingerprint":"","hash":""},{"action":"approved",
"memberId":"","memberName":"","at":"","detail":"","fingerprint":"","hash":""}]}}
`.replace(/\n/g, ''),
);
